import type { ReviewAnswers } from '@/domain/reviews';
import { supabase } from '@/lib/supabase';
import type { OwnReview, Review } from '@/types/directory';
import { dataOf } from './dataOf';
import type { PageRequest } from './paging';

export function fetchReviews(
  vendor: string,
  { after, size }: PageRequest<Review>,
): Promise<Review[]> {
  return dataOf(
    supabase().rpc('vendor_reviews', {
      vendor,
      take: size,
      after_time: after?.created_at,
      after_id: after?.id,
    }),
  );
}

export function fetchOwnReview(vendorId: string): Promise<OwnReview | null> {
  return dataOf(supabase().from('reviews').select().eq('vendor_id', vendorId).maybeSingle());
}

export async function saveReview(vendor: string, answers: ReviewAnswers): Promise<void> {
  await dataOf(supabase().rpc('save_review', { vendor, ...answers }));
}

export async function deleteReview(id: string): Promise<void> {
  await dataOf(supabase().from('reviews').delete().eq('id', id));
}
