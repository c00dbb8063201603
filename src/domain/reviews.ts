import { z } from 'zod';
import { requiredText } from './fields';

export const STARS = [1, 2, 3, 4, 5];

export const reviewForm = z.object({
  rating: z.literal(STARS, 'rating_required'),
  // Counted as Postgres counts, where an emoji is one character.
  text: requiredText(1000, 'review_too_short').refine(
    (text) => [...text].length >= 10,
    'review_too_short',
  ),
});

export type ReviewAnswers = z.infer<typeof reviewForm>;
