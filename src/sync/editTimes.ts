// An edit is timed by the device's clock, corrected by the error that it had at the last sync.
// These mend the times of edits that were made after the clock had been reset.
import type { Change } from '@/types/plan';

/** A reply that takes longer waited while the app was suspended, and no longer tells the time. */
export const LONGEST_ROUND_TRIP_MS = 30_000;
/** More than a slow line can put a time out by. */
const LEEWAY_MS = 2 * LONGEST_ROUND_TRIP_MS;

/** Whether any of these has waited, or seems to be from the future, at the supposed `nowMs`. */
export function needTimeCheck(changes: Change[], nowMs: number): boolean {
  return changes.some(
    ({ clock, editedMs }) =>
      clock && Math.abs(nowMs - Math.max(editedMs, clock.syncedMs)) > LONGEST_ROUND_TRIP_MS,
  );
}

/**
 * Gives those of an outbox's changes that need a new time. An edit can't be from before the sync
 * or the edit that it followed, nor from the future, so such a one is timed by the clock's error
 * as it is now. The changes stay in the order in which they were made.
 */
export function retimed(changes: Change[], serverMs: number, offsetMs: number): Change[] {
  let earliestMs = 0;
  return changes.flatMap(({ clock, ...change }) => {
    if (!clock) {
      earliestMs = Math.max(earliestMs, change.editedMs);
      return [];
    }
    earliestMs = Math.max(earliestMs, clock.syncedMs);
    const supposedMs = clock.readMs + clock.offsetMs;
    const isPossible = supposedMs > earliestMs - LEEWAY_MS && supposedMs < serverMs + LEEWAY_MS;
    // It errs late, so as not to lose to an earlier edit of its own that has already arrived.
    const likelyMs = isPossible ? supposedMs : clock.readMs + offsetMs + LEEWAY_MS;
    // Only a time in the future is ever lowered, so an edit stays after the version that it changed.
    const standingMs = change.editedMs <= serverMs ? change.editedMs : 0;
    earliestMs = Math.max(earliestMs, standingMs, Math.min(likelyMs, serverMs));
    return earliestMs === change.editedMs ? [] : { ...change, editedMs: earliestMs };
  });
}
