import type { Vendor, VendorCategory, VendorSummary } from './catalogue';
import type { Database, Enums, Tables } from './database';

type Functions = Database['public']['Functions'];

export interface VendorSearch {
  typed: string;
  category?: VendorCategory;
  parish?: string;
  withDeal?: boolean;
  sort?: Enums<'vendor_sort'>;
}

export type ComparedVendor = VendorSummary & Pick<Vendor, 'price_max_jmd'>;

export type FoundVendor = ComparedVendor &
  Pick<Functions['search_vendors']['Returns'][number], 'has_deal' | 'rank' | 'total'>;

export type Review = Functions['vendor_reviews']['Returns'][number];
export type OwnReview = Tables<'reviews'>;
