export function returnUrlTo(path: string): string {
  return new URL(path, window.location.origin).href;
}

/** Leaves the app, which the processor reloads. It resolves only if Back restores this page. */
export function openCardPage(url: string): Promise<void> {
  return new Promise((resolve) => {
    window.addEventListener('pageshow', () => resolve(), { once: true });
    window.location.assign(url);
  });
}
