/** A phone has no way out of a screen that the navigator does not see. */
export function useBrowserExitGuard(_guarded: boolean, _mayLeave: () => Promise<boolean>): void {}
