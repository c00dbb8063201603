import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Asks before the browser's Back, reload or close, none of which `usePreventRemove` hears of. */
export function useBrowserExitGuard(guarded: boolean, mayLeave: () => Promise<boolean>): void {
  useFocusEffect(
    useCallback(() => {
      if (!guarded) return;
      const listening = new AbortController();
      const { signal } = listening;
      window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
      window.navigation?.addEventListener(
        'navigate',
        (event) => {
          if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable)
            return;
          event.preventDefault();
          const { key } = event.destination;
          void mayLeave().then((yes) => yes && window.navigation.traverseTo(key));
        },
        { signal },
      );
      return () => listening.abort();
    }, [guarded, mayLeave]),
  );
}
