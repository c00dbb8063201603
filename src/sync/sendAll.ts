import { isProblem, type Problem } from '@/domain/problem';
import type { Change } from '@/types/plan';

const CHANGES_PER_CALL = 200;
/** With this many, it is the server that is at fault. */
const MOST_STUCK = 5;
/** The server could not read the request, and sending it again would not help. */
const UNREADABLE = ['invalid_input', 'too_large'];

interface Queue {
  /** What may go now: none of `stuck`, nor any change that builds on them. */
  sendable: (stuck: Change[]) => Change[];
  send: (changes: Change[]) => Promise<void>;
  refuse: (change: Change, reason: string) => Promise<void>;
}

/**
 * Sends all that is waiting. When a call fails for what it holds, halving finds the change to
 * blame. That one is refused, or kept for the next sync, and the others go on without it.
 */
export async function sendAll({ sendable, send, refuse }: Queue): Promise<void> {
  const stuck: Change[] = [];
  let failure: unknown;
  let size = CHANGES_PER_CALL;
  do {
    const changes = sendable(stuck).slice(0, size);
    try {
      await send(changes);
      size = Math.min(size * 2, CHANGES_PER_CALL);
    } catch (error) {
      const [first] = changes;
      if (!first || !isProblem(error, 'server', ...UNREADABLE)) throw error;
      // If an empty call fails too, no change is to blame.
      await send([]);
      if (changes.length > 1) {
        size = Math.ceil(changes.length / 2);
      } else if (isProblem(error, ...UNREADABLE)) {
        await refuse(first, (error as Problem).code);
      } else {
        stuck.push(first);
        failure = error;
      }
    }
  } while (stuck.length < MOST_STUCK && sendable(stuck).length > 0);
  if (failure) throw failure;
}
