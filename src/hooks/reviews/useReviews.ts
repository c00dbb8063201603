import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReviewAnswers } from '@/domain/reviews';
import { queryClient } from '@/lib/queryClient';
import { deleteReview, fetchOwnReview, fetchReviews, saveReview } from '@/services/reviews';
import { requireOnline } from '@/store/connection';
import { syncPlan, usePlan } from '@/store/plan';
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

function refreshRatings(): void {
  void queryClient.invalidateQueries({ queryKey: ['vendors'] });
}

export async function postReview(vendorId: string, answers: ReviewAnswers): Promise<void> {
  requireOnline();
  // The Hire that earns this review may still be in the outbox.
  if (usePlan.getState().waiting > 0) await syncPlan();
  await saveReview(vendorId, answers);
  refreshRatings();
}

export async function withdrawReview(id: string): Promise<void> {
  requireOnline();
  await deleteReview(id);
  refreshRatings();
}
