import { z } from 'zod';
import { amount, optionalText, requiredText } from './fields';
import { photoList } from './photos';

export const MAX_LISTING_PHOTOS = 8;
export const CONDITIONS = ['new', 'likeNew', 'good', 'fair'] as const;

export const listingForm = z.object({
  photo_urls: photoList({ required: true }),
  title: requiredText(120, 'listing_title_required'),
  designer: optionalText(80),
  size: requiredText(20, 'dress_size_required'),
  condition: z.string().pipe(z.enum(CONDITIONS, 'condition_required')),
  price_jmd: amount.refine((price) => price >= 1000 && price <= 2_000_000, 'dress_price_range'),
  parish: z.string().min(1, 'parish_required'),
  description: optionalText(4000).transform((words) => words ?? ''),
});
export type ListingDetails = z.output<typeof listingForm>;

export const rejectionForm = z.object({ reason: requiredText(300, 'rejection_reason_required') });
