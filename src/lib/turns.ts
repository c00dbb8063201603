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

/** Gives a function that starts each job once those handed to it before have ended. */
export function takingTurns(): <Result>(job: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}
