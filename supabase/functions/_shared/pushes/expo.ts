// Expo's push API over plain fetch: its own SDK has no timeout, and retries by its own count.
import { z } from 'zod';
import type { Message } from './message.ts';

const API_URL = Deno.env.get('EXPO_PUSH_URL') || 'https://exp.host/--/api/v2/push';
const ACCESS_TOKEN = Deno.env.get('EXPO_ACCESS_TOKEN');
// A request and its split by project both fit within a delivery's lease.
const TIMEOUT_MS = 8_000;

const PASSING_FAULTS = ['timeout', 'unreachable', 'busy', 'MessageRateExceeded'];

/** What became of one message. A `passing` fault is worth another attempt. */
export type Outcome = { ticket?: string; fault?: string; passing?: boolean };

const verdict = z.object({
  status: z.string(),
  id: z.string().optional(),
  details: z.object({ error: z.string().optional() }).nullish(),
});
const tickets = z.object({ data: z.array(verdict) });
const receipts = z.object({ data: z.record(z.string(), verdict) });
const mixedProjects = z.object({
  errors: z.tuple([
    z.object({
      code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
      details: z.record(z.string(), z.array(z.string())),
    }),
  ]),
});

function failed(fault: string): Outcome {
  return { fault, passing: PASSING_FAULTS.includes(fault) };
}

function outcomeOf({ status, id, details }: z.infer<typeof verdict>): Outcome {
  return status === 'ok' ? { ticket: id } : failed(details?.error ?? 'refused');
}

function faultOf(status: number): string {
  if (status === 429 || status >= 500) return 'busy';
  return status === 401 || status === 403 ? 'unauthorised' : 'refused';
}

/** `fault` is what to blame if the body lacks what was asked for. */
async function post(path: string, payload: object): Promise<{ body?: unknown; fault: string }> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  try {
    const response = await fetch(`${API_URL}/${path}`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(ACCESS_TOKEN && { Authorization: `Bearer ${ACCESS_TOKEN}` }),
      },
      body: JSON.stringify(payload),
      signal,
    });
    // A proxy's error page is not JSON.
    const body: unknown = await (response.ok ? response.json() : response.json().catch(() => null));
    return { body, fault: faultOf(response.status) };
  } catch {
    return { fault: signal.aborted ? 'timeout' : 'unreachable' };
  }
}

export async function sendMessages(
  messages: Message[],
  maySplit = true,
): Promise<Map<Message, Outcome>> {
  const { body, fault } = await post('send', messages);

  const projects = mixedProjects.safeParse(body).data?.errors[0].details;
  if (projects && maySplit) {
    const byProject = Map.groupBy(messages, ({ to }) =>
      Object.values(projects).find((tokens) => tokens.includes(to)),
    );
    const parts = await Promise.all(
      [...byProject.values()].map((part) => sendMessages(part, false)),
    );
    return new Map(parts.flatMap((part) => [...part]));
  }

  const outcomes = tickets.safeParse(body).data?.data.map(outcomeOf);
  return new Map(messages.map((message, index) => [message, outcomes?.[index] ?? failed(fault)]));
}

/** By ticket. A receipt that is not ready, or could not be fetched, is left out. */
export async function fetchReceipts(ids: string[]): Promise<Map<string, Outcome>> {
  const { body } = await post('getReceipts', { ids });
  const ready = Object.entries(receipts.safeParse(body).data?.data ?? {});
  return new Map(ready.map(([id, receipt]) => [id, outcomeOf(receipt)]));
}
