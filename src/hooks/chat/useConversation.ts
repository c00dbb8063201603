import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useRef } from 'react';
import { layOut, pollDelayMs, type Line, type Thread } from '@/domain/chat';
import { messenger, useChat } from '@/store/chat/messages';
import { markThreadRead } from '@/store/chat/threads';
import { useClock } from '@/store/clock';
import { useReadingThread } from '../notifications/useReadingThread';
import type { PagedQuery } from '../usePagedQuery';

/** Undefined until this device knows of the thread, and null once it has ended. */
export function useThread(id: string): Thread | null | undefined {
  return useChat(({ conversations }) => conversations[id] && conversations[id].thread);
}

export function useLines(id: string): Line[] {
  const messages = useChat((chat) => chat.conversations[id]?.messages);
  const unsent = useChat((chat) => chat.unsent);
  const clock = useClock();
  return useMemo(
    () =>
      layOut(
        messages ?? [],
        unsent.filter(({ threadId }) => threadId === id),
        clock,
      ),
    [id, messages, unsent, clock],
  );
}

/** While the calling screen is in front, keeps its thread current and marks it read. */
export function useWatchedThread(
  id: string,
): Pick<PagedQuery<Line>, 'error' | 'isPaused' | 'refetch'> {
  useReadingThread(id);
  const newest = useChat((chat) => chat.conversations[id]?.messages.at(-1));
  const quietSince = useRef(0);
  useEffect(() => {
    quietSince.current = Date.now();
  }, [newest]);

  const { error, isPaused, refetch } = useQuery({
    queryKey: ['threads', 'newer', id],
    queryFn: async () => {
      await messenger().fetchNewer(id);
      await markThreadRead(id);
      return null;
    },
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      pollDelayMs(state.error ? Infinity : Date.now() - quietSince.current),
  });
  return { error, isPaused, refetch };
}

export function useOlderMessages(id: string): PagedQuery<never> {
  const oldest = useChat((chat) => chat.conversations[id]?.messages[0]?.number ?? 1);
  const { error, isPaused, isFetching, refetch } = useQuery({
    queryKey: ['olderMessages', id, oldest],
    queryFn: () =>
      messenger()
        .fetchOlder(id)
        .then(() => null),
    enabled: false,
  });
  const hasMore = oldest > 1;
  const loadMore = (): void => {
    if (hasMore) void refetch({ cancelRefetch: false });
  };
  return {
    data: undefined,
    error: isFetching ? null : error,
    isPaused,
    hasMore,
    loadMore,
    refetch,
  };
}
