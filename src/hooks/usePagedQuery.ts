import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import type { keptOffline } from '@/lib/queryClient';
import type { PageRequest } from '@/services/paging';

export interface PagedQuery<Item> {
  /** Every page so far. When the key changes, the old items stay until the new ones come. */
  data: Item[] | undefined;
  error: unknown;
  isPaused: boolean;
  hasMore: boolean;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
}

function joinPages<Item>({ pages }: InfiniteData<Item[]>): Item[] {
  return pages.flat();
}

export function usePagedQuery<Item>(
  key: QueryKey,
  fetchPage: (request: PageRequest<Item>) => Promise<Item[]>,
  size = 24,
  keeping?: typeof keptOffline,
): PagedQuery<Item> {
  const query = useInfiniteQuery<Item[], Error, Item[], QueryKey, PageRequest<Item>>({
    queryKey: [...key, size],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: { size, offset: 0 },
    getNextPageParam: (page, pages) =>
      page.length < size ? null : { size, offset: pages.length * size, after: page.at(-1) },
    select: joinPages,
    placeholderData: keepPreviousData,
    ...keeping,
  });
  // Old items while offline, or an old "nothing found", would pass for the new question's answer.
  const misleads = query.isPlaceholderData && (query.isPaused || query.data.length === 0);
  return {
    data: misleads ? undefined : query.data,
    error: query.isFetching ? null : query.error,
    isPaused: query.isPaused,
    hasMore: query.hasNextPage,
    loadMore: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
    refetch: query.refetch,
  };
}
