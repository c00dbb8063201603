import type { ReviewAnswers } from '@/domain/reviews';
import { queryClient } from '@/lib/queryClient';
import { deleteReview, saveReview } from '@/services/reviews';
import { requireOnline } from './connection';
import { flushPlan } from './plan';

function refreshRatings(): void {
  void queryClient.invalidateQueries({ queryKey: ['vendors'] });
}

export async function postReview(vendorId: string, answers: ReviewAnswers): Promise<void> {
  requireOnline();
  // The Hire that earns this review may still be in the outbox.
  await flushPlan();
  await saveReview(vendorId, answers);
  refreshRatings();
}

export async function withdrawReview(id: string): Promise<void> {
  requireOnline();
  await deleteReview(id);
  refreshRatings();
}
