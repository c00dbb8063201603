import { setTimeout as sleep } from 'node:timers/promises';
import { PUSH_KINDS, switchOf, type PushKind } from '../push.ts';
import { dataOf, service } from '../supabase.ts';
import { sendMessages } from './expo.ts';
import { composePushes, type Delivery } from './message.ts';

// What is still due by then is left to the next run.
const TIME_BUDGET_MS = 30_000;
// Just past the second that `record_pushes` makes a retry wait.
const RETRY_WAIT_MS = 1_050;
const RATE_LIMIT_WAIT_MS = 50;

interface Claim {
  deliveries: Delivery[];
  more: boolean;
}

async function claim(): Promise<Claim> {
  const kinds = Object.keys(PUSH_KINDS) as PushKind[];
  const grouped = kinds.filter((kind) => PUSH_KINDS[kind].groupTitle);
  const switches = Object.fromEntries(kinds.map((kind) => [kind, switchOf(kind)]));
  const claimed: unknown = await dataOf(service.rpc('claim_pushes', { grouped, switches }));
  return claimed as Claim;
}

/** Ends when there may be more to claim: a retry, or a push that waited behind one of these. */
async function deliver(deliveries: Delivery[]): Promise<void> {
  const pushes = composePushes(deliveries);
  const outcomes = await sendMessages(pushes.map(({ message }) => message));
  const results = pushes.flatMap(({ message, covers }) =>
    covers.map(({ id, attempt }) => ({ id, attempt, ...outcomes.get(message) })),
  );
  await dataOf(service.rpc('record_pushes', { stage: 'sending', results }));
  if (results.some(({ passing }) => passing)) await sleep(RETRY_WAIT_MS);
}

/** Sends all that is due, to whoever it is for. Any number of runs may overlap. */
export async function sendDuePushes(): Promise<void> {
  const deadline = Date.now() + TIME_BUDGET_MS;
  const underWay = new Set<Promise<void>>();

  function start(deliveries: Delivery[]): void {
    const request = deliver(deliveries)
      .catch(console.error)
      .finally(() => underWay.delete(request));
    underWay.add(request);
  }

  try {
    while (Date.now() < deadline) {
      // One of these may end during the claim, too late for it to see what that freed.
      const earlier = [...underWay];
      const { deliveries, more } = await claim();
      Map.groupBy(deliveries, ({ project }) => project).forEach(start);

      if (more) await sleep(deliveries.length ? 0 : RATE_LIMIT_WAIT_MS);
      else if (earlier.length || underWay.size) await Promise.race([...earlier, ...underWay]);
      else break;
    }
  } finally {
    await Promise.all(underWay);
  }
}
