import type { UserDisk } from '@/lib/userDisk';
import { cartLane } from './cart';
import { messageLane } from './chat/messages';
import { planLane } from './plan';
import { readMarksLane } from './readMarks';

/** Something kept on the user's disk, with any outbox of its own. One lane never waits for another. */
export interface Lane {
  open: (disk: UserDisk) => Promise<void>;
  close: () => void;
  /** Sends what is waiting, and makes no request if nothing is. */
  flush: () => Promise<void>;
}

export const lanes: Lane[] = [planLane, messageLane, readMarksLane, cartLane];

/** Never throws: what could not be sent goes on waiting. */
export async function flushLanes(): Promise<void> {
  await Promise.allSettled(lanes.map((lane) => lane.flush()));
}
