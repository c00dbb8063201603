import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { queryClient } from '@/lib/queryClient';

/** A tab stays mounted, so coming back to it is what refreshes its stale queries. */
export function useFreshOnFocus(topics: readonly string[]): void {
  useFocusEffect(
    useCallback(() => {
      for (const topic of topics)
        void queryClient.refetchQueries(
          { queryKey: [topic], type: 'active', stale: true },
          { cancelRefetch: false },
        );
    }, [topics]),
  );
}
