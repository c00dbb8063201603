import { supabase } from '@/lib/supabase';
import type { Vendor } from '@/types/catalogue';
import type { FoundVendor, VendorSearch } from '@/types/directory';
import { dataOf, linkedRow } from './dataOf';
import type { PageRequest } from './paging';

export const VENDOR_SUMMARY =
  'id, name, category, parish, photo_urls, avg_rating, review_count, price_min_jmd';

export function fetchVendor(id: string): Promise<Vendor | null> {
  return linkedRow(supabase().from('vendors').select().eq('id', id).maybeSingle());
}

/** Paging by the last one seen skips nothing when vendors come or go meanwhile. */
export function searchVendors(
  { typed, category, parish, withDeal, sort }: VendorSearch,
  { after, size }: PageRequest<FoundVendor>,
): Promise<FoundVendor[]> {
  return dataOf(
    supabase().rpc('search_vendors', {
      typed,
      in_category: category,
      in_parish: parish,
      with_deal: withDeal,
      sort,
      take: size,
      after_rank: after?.rank,
      after_id: after?.id,
    }),
  );
}
