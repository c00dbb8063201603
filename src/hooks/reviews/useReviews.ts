import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchOwnReview, fetchReviews } from '@/services/reviews';
import type { OwnReview, Review } from '@/types/directory';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export function useReviews(vendorId: string, pageSize?: number): PagedQuery<Review> {
  return usePagedQuery(
    ['vendors', 'reviews', vendorId],
    (page) => fetchReviews(vendorId, page),
    pageSize,
  );
}

/** For a signed-in user. */
export function useOwnReview(vendorId: string): UseQueryResult<OwnReview | null> {
  return useQuery({
    queryKey: ['vendors', 'ownReview', vendorId],
    queryFn: () => fetchOwnReview(vendorId),
  });
}
