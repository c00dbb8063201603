import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { EndedThread, Thread } from '@/domain/chat';
import { keptOffline } from '@/lib/queryClient';
import {
  fetchThreadCounts,
  fetchThreads,
  openDressThread,
  type ThreadCounts,
  type ThreadListName,
} from '@/services/chat';
import { THREAD_LISTS } from '@/store/chat/messages';
import { useDevice } from '@/store/device';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

const PAGE_SIZE = 24;

export function useThreads(list: ThreadListName): PagedQuery<Thread | EndedThread> {
  const query = usePagedQuery<Thread | EndedThread>(
    [...THREAD_LISTS, list],
    ({ offset, size }) => fetchThreads(list, { skip: offset, take: size }),
    PAGE_SIZE,
    list === 'my_threads' ? keptOffline : undefined,
  );
  // A thread that moves while the list is being paged can be on two pages.
  const byId = new Map(query.data?.map((thread) => [thread.id, thread]));
  return { ...query, data: query.data && [...byId.values()] };
}

export function useThreadCounts(): ThreadCounts {
  const signedIn = useDevice((device) => device.identity !== null);
  const { data } = useQuery({
    queryKey: [...THREAD_LISTS, 'counts'],
    queryFn: fetchThreadCounts,
    enabled: signedIn,
    ...keptOffline,
  });
  return signedIn && data ? data : { unread: 0, waiting: 0 };
}

export function useDressThreadId(listingId: string): UseQueryResult<string> {
  return useQuery({
    queryKey: ['dressThread', listingId],
    queryFn: () => openDressThread(listingId),
    ...keptOffline,
  });
}
