import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchListing, fetchLiveListings } from '@/services/dresses';
import type { Listing, ListingSummary } from '@/types/catalogue';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

const LIVE = ['dresses', 'live'];

export function useLiveListings(): PagedQuery<ListingSummary> {
  return usePagedQuery(LIVE, fetchLiveListings);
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
