import type { VendorSummary } from '@/types/catalogue';
import { createRecords } from './plan';

/** Adds a vendor to the wishlist or takes them off it. It needs an account, but no wedding. */
export async function setVendorSaved(
  {
    id,
    name,
    category,
    parish,
    photo_urls,
    avg_rating,
    review_count,
    price_min_jmd,
  }: VendorSummary,
  saved: boolean,
): Promise<void> {
  const vendor = {
    id,
    name,
    category,
    parish,
    photo_urls: photo_urls.slice(0, 1),
    avg_rating,
    review_count,
    price_min_jmd,
  };
  await createRecords('wish', [
    { vendor_id: id, saved, added_at: new Date().toISOString(), vendor },
  ]);
}
