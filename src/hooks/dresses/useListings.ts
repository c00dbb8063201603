import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchListing, fetchLiveListings } from '@/services/dresses';
import type { Listing, ListingSummary } from '@/types/catalogue';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export function useLiveListings(): PagedQuery<ListingSummary> {
  return usePagedQuery(['dresses', 'live'], fetchLiveListings);
}

/** Null when the listing isn't live, except to its seller and staff. */
export function useListing(id: string): UseQueryResult<Listing | null> {
  return useQuery({ queryKey: ['dresses', 'one', id], queryFn: () => fetchListing(id) });
}
