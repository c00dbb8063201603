interface Host {
  EdgeRuntime?: { waitUntil: (work: Promise<unknown>) => void };
}

/** Keeps the function alive for work that its caller does not wait for. */
export function inBackground(work: Promise<unknown>): void {
  const logged = work.catch(console.error);
  (globalThis as Host).EdgeRuntime?.waitUntil(logged);
}
