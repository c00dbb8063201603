import { readFile } from 'node:fs/promises';
import { Hono } from 'hono';
import { html } from 'hono/html';
import type { StandIn } from './standIn';

interface Code {
  to: string | undefined;
  code: string | undefined;
}

async function codesInLog(logFile: string): Promise<Code[]> {
  const log = await readFile(logFile, 'utf8');
  return [...log.matchAll(/To:\s+(\S+@\S+)[^]*?code\D{0,20}(\d{6})\b/gi)].map(([, to, code]) => ({
    to,
    code,
  }));
}

async function codesInMailpit(port: number): Promise<Code[]> {
  const response = await fetch(`http://127.0.0.1:${port}/api/v1/messages`);
  const { messages } = (await response.json()) as {
    messages: { To: { Address: string }[]; Snippet: string }[];
  };
  return messages
    .reverse()
    .map(({ To, Snippet }) => ({ to: To[0]?.Address, code: /\d{6}/.exec(Snippet)?.[0] }));
}

let readCodes = (): Promise<Code[]> => Promise.resolve([]);

/** Auth's mail bypasses our catcher: the light emulator logs it, and the standard one has Mailpit. */
export function watchSignInCodes(logFile: string | undefined, mailpitPort: number): void {
  readCodes = () => (logFile ? codesInLog(logFile) : codesInMailpit(mailpitPort));
}

export const signInCodes: StandIn = {
  title: 'Sign-in codes',
  routes: new Hono().get('/codes/to/:address', async (context) =>
    context.json(
      (await readCodes())
        .filter(({ to }) => to === context.req.param('address'))
        .map(({ code }) => code),
    ),
  ),
  cards: async () =>
    (await readCodes()).map(({ to, code }) => html`<code>${code}</code><small>For ${to}</small>`),
};
