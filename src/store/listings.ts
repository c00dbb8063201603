import type { ListingDetails } from '@/domain/listings';
import { queryClient } from '@/lib/queryClient';
import { markDeleted, markReviewed, markSold, putListing } from '@/services/dresses';
import { hurryPushes } from '@/services/notifications';
import { releasePhotos } from '@/services/photos';
import type { Listing, ListingStatus, ListingSummary } from '@/types/dresses';
import { requireOnline } from './connection';

function refreshListings(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['dresses'] });
}

async function change<Result>(write: () => Promise<Result>): Promise<Result> {
  requireOnline();
  const result = await write().catch((error: unknown) => {
    // A refusal means that the listing has moved on, which is worth showing too.
    void refreshListings();
    throw error;
  });
  hurryPushes();
  await refreshListings();
  return result;
}

export function saveListing(id: string, details: ListingDetails): Promise<ListingStatus> {
  return change(() => putListing(id, details));
}

export function sellListing({ id }: ListingSummary): Promise<void> {
  return change(() => markSold(id));
}

export function deleteListing(
  { id, photo_urls }: ListingSummary,
  onGone?: () => void,
): Promise<void> {
  return change(async () => {
    await markDeleted(id);
    void releasePhotos('dresses', photo_urls);
    onGone?.();
  });
}

/** Approves this very version, or with a reason rejects it. */
export function reviewListing(listing: Listing, reason?: string): Promise<void> {
  return change(() => markReviewed(listing, reason));
}
