import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  fetchListing,
  fetchListingsOf,
  fetchLiveListings,
  fetchReviewQueue,
  fetchToReviewCount,
} from '@/services/dresses';
import type { DressSearch, Listing, ListingSummary, TrackedListing } from '@/types/dresses';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { useSettled } from '../useSettled';

const LIVE = ['dresses', 'live'];

export const EVERY_DRESS: DressSearch = { typed: '' };

export function useLiveListings(
  search = EVERY_DRESS,
): PagedQuery<ListingSummary> & { isNarrowed: boolean } {
  const settled = { ...search, typed: useSettled(search.typed.trim()) };
  return {
    ...usePagedQuery<ListingSummary>([...LIVE, settled], (page) =>
      fetchLiveListings(settled, page),
    ),
    isNarrowed: Object.values(settled).some(Boolean),
  };
}

/** Null when the listing isn't live, except to its seller and staff. */
export function useListing(id: string): UseQueryResult<Listing | null> {
  return useQuery({
    queryKey: ['dresses', 'one', id],
    queryFn: async ({ client }) => {
      const listing = await fetchListing(id);
      // The list that led here is out of date too.
      if (!listing) void client.invalidateQueries({ queryKey: LIVE });
      return listing;
    },
  });
}

/** Never a kept copy, which the review would hold on to. */
export function useListingToReview(id: string): UseQueryResult<Listing | null> {
  return useQuery({
    queryKey: ['dresses', 'toReview', id],
    queryFn: () => fetchListing(id),
    gcTime: 0,
  });
}

export function useListingsOf(sellerId: string): PagedQuery<TrackedListing> {
  return usePagedQuery<TrackedListing>(['dresses', 'of', sellerId], (page) =>
    fetchListingsOf(sellerId, page),
  );
}

export function useReviewQueue(): PagedQuery<TrackedListing> {
  return usePagedQuery(['dresses', 'queue'], fetchReviewQueue);
}

export function useToReviewCount(): number {
  return useQuery({ queryKey: ['dresses', 'toReview'], queryFn: fetchToReviewCount }).data ?? 0;
}
