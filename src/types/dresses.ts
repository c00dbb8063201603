import type { Enums, Tables } from './database';

export type ListingStatus = Enums<'listing_status'>;

export type Listing = Omit<
  Tables<'dress_listings'>,
  'fee_payment_ref' | 'deleted' | 'search_text'
> & { seller_name: string | null };

export type ListingSummary = Pick<
  Listing,
  'id' | 'title' | 'size' | 'price_jmd' | 'parish' | 'photo_urls' | 'created_at'
>;

/** What its seller and staff see of a listing in a list. */
export type TrackedListing = ListingSummary &
  Pick<Listing, 'status' | 'rejection_reason' | 'submitted_at'>;

export interface DressSearch {
  typed: string;
  size?: string;
  maxPrice?: number;
  parish?: string;
}
