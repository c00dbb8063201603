import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useAttention } from '@/store/attention';

/** While the calling screen is in front, its thread raises no banner and has no tray entry. */
export function useReadingThread(threadId: string): void {
  useFocusEffect(
    useCallback(() => {
      useAttention.setState({ readingThread: threadId });
      return () => {
        if (useAttention.getState().readingThread === threadId)
          useAttention.setState({ readingThread: null });
      };
    }, [threadId]),
  );
}
