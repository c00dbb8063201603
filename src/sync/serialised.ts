/**
 * Lets `job` run only one at a time. A call made during a run resolves after a fresh one,
 * which all such calls share.
 */
export function serialised(job: () => Promise<void>): () => Promise<void> {
  let running: Promise<unknown> = Promise.resolve();
  let waiting: Promise<void> | null = null;
  return () => {
    if (waiting) return waiting;
    waiting = running.then(() => {
      waiting = null;
      return job();
    });
    running = waiting.catch(() => undefined);
    return waiting;
  };
}
