import type { Enums, Tables } from './database';

export type Vendor = Tables<'vendors'>;
export type VendorCategory = Enums<'vendor_category'>;

/** What a card or a row shows of a vendor. */
export type VendorSummary = Pick<
  Vendor,
  | 'id'
  | 'name'
  | 'category'
  | 'parish'
  | 'photo_urls'
  | 'avg_rating'
  | 'review_count'
  | 'price_min_jmd'
>;
