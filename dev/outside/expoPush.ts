// Expo's push API, from https://docs.expo.dev/push-notifications/sending-notifications/.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Hono } from 'hono';
import { html } from 'hono/html';
import { z } from 'zod';
import type { StandIn } from './standIn';

const MAX_PER_REQUEST = 100;
const MAX_PER_SECOND = 600;
const MAX_BYTES = 4096;
const MAX_RECEIPT_IDS = 1000;
const RECEIPT_LIFE_MS = 24 * 60 * 60 * 1000;
const STALL_MS = 60_000;

const message = z.strictObject({
  to: z.string().regex(/^Expo(nent)?PushToken\[.+\]$/),
  ...z
    .object({
      title: z.string(),
      body: z.string(),
      data: z.record(z.string(), z.unknown()),
      ttl: z.number(),
      priority: z.enum(['default', 'normal', 'high']),
      sound: z.string().nullable(),
      badge: z.int().min(0),
      interruptionLevel: z.enum(['active', 'critical', 'passive', 'time-sensitive']),
      channelId: z.string(),
      categoryId: z.string(),
      collapseId: z.string().max(64),
      tag: z.string(),
      threadId: z.string(),
    })
    .partial().shape,
});
const sendRequest = z.array(message).min(1);
export type Message = z.infer<typeof message>;

/** How to treat one token. */
export interface Steering {
  /**
   * For its next messages, in turn. A number fails the whole request with that status, `stall`
   * takes the request and never answers, and any other word is the ticket's error.
   */
  answers?: (number | string)[];
  /** The error in its receipts, or `pending` to hold them back. */
  receipt?: string;
  project?: string;
  /** Among all tokens with this set, every tenth first attempt is refused. */
  flaky?: boolean;
}

const steering = new Map<string, Steering>();
const accepted = new Map<string, { message: Message; at: number }>();
/** The tokens in each request, whatever its answer. */
const requests: string[][] = [];
const flakyAttempts = new Set<string>();
let lastSecond: number[] = [];

function refusal(status: number, code: string, details?: object): Response {
  return Response.json({ errors: [{ code, message: code, details }] }, { status });
}

function failure(error: string): object {
  return { status: 'error', message: error, details: { error } };
}

function refusalPastLimits(tokens: string[]): Response | undefined {
  if (tokens.length > MAX_PER_REQUEST) return refusal(400, 'PUSH_TOO_MANY_NOTIFICATIONS');

  const projects: Record<string, string[]> = {};
  for (const token of tokens)
    (projects[steering.get(token)?.project ?? '@irie/irie-do'] ??= []).push(token);
  if (Object.keys(projects).length > 1)
    return refusal(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', projects);

  const now = Date.now();
  lastSecond = lastSecond.filter((at) => at > now - 1000);
  if (lastSecond.length + tokens.length > MAX_PER_SECOND) return refusal(429, 'TOO_MANY_REQUESTS');
  lastSecond.push(...tokens.map(() => now));
}

function answerTo({ to, data }: Message): number | string | undefined {
  const { answers, flaky } = steering.get(to) ?? {};
  const push = `${to} ${String(data?.eventId)}`;
  if (flaky && !flakyAttempts.has(push) && flakyAttempts.add(push).size % 10 === 0)
    return 'MessageRateExceeded';
  return answers?.shift();
}

async function send(body: unknown): Promise<Response> {
  const { data: messages, error } = sendRequest.safeParse(body);
  if (!messages) return refusal(400, 'VALIDATION_ERROR', error.issues);
  const tokens = messages.map(({ to }) => to);
  requests.push(tokens);
  const refused = refusalPastLimits(tokens);
  if (refused) return refused;

  const answers = messages.map(answerTo);
  const status = answers.find((answer) => typeof answer === 'number');
  if (status) return new Response('The request failed.', { status });

  const tickets = messages.map((message, index) => {
    const answer = answers[index];
    if (answer && answer !== 'stall') return failure(String(answer));
    const id = randomUUID();
    accepted.set(id, { message, at: performance.now() });
    return { status: 'ok', id };
  });
  if (answers.includes('stall')) await sleep(STALL_MS);
  return Response.json({ data: tickets });
}

function receiptFor(id: string): object | undefined {
  const push = accepted.get(id);
  if (!push || performance.now() - push.at > RECEIPT_LIFE_MS) return undefined;
  if (Buffer.byteLength(JSON.stringify(push.message)) > MAX_BYTES) return failure('MessageTooBig');
  const error = steering.get(push.message.to)?.receipt;
  if (error === 'pending') return undefined;
  return error ? failure(error) : { status: 'ok' };
}

/** Every message that got a ticket, oldest first, with its `performance.now()`. */
export function acceptedPushes(): { message: Message; at: number }[] {
  return [...accepted.values()];
}

export function steerToken(token: string, how: Steering): void {
  steering.set(token, how);
}

export const expoPush: StandIn = {
  title: 'Pushes',
  routes: new Hono()
    .post('/push/send', async ({ req }) => send(await req.json()))
    .post('/push/getReceipts', async ({ req }) => {
      const { ids } = await req.json<{ ids: string[] }>();
      if (ids.length > MAX_RECEIPT_IDS) return refusal(400, 'PUSH_TOO_MANY_RECEIPTS');
      return Response.json({ data: Object.fromEntries(ids.map((id) => [id, receiptFor(id)])) });
    })
    .get('/push/tokens/:token', ({ req }) =>
      Response.json({
        messages: acceptedPushes()
          .map(({ message }) => message)
          .filter(({ to }) => to === req.param('token')),
        requests: requests.filter((tokens) => tokens.includes(req.param('token'))),
      }),
    )
    .put('/push/tokens/:token', async ({ req }) => {
      steerToken(req.param('token'), await req.json<Steering>());
      return Response.json({});
    }),
  cards: () =>
    acceptedPushes().map(
      ({ message: { to, title, body, sound } }) =>
        html`<strong>${title}</strong><br />${body}<small
            >To ${to}${sound ? '' : ', silently'}</small
          >`,
    ),
};
