import { supabase } from '@/lib/supabase';
import type { PageRequest, Vendor, VendorSummary } from '@/types/catalogue';
import { dataOf } from './api';
import { linkedRow } from './rows';

const SUMMARY = 'id, name, category, parish, photo_urls, avg_rating, review_count, price_min_jmd';

export function fetchVendor(id: string): Promise<Vendor | null> {
  return linkedRow(supabase().from('vendors').select().eq('id', id).maybeSingle());
}

export function searchVendors(
  typed: string,
  { offset, size }: PageRequest<VendorSummary>,
): Promise<VendorSummary[]> {
  return dataOf(
    supabase()
      .rpc('search_vendors', { typed })
      .select(SUMMARY)
      .order('name')
      .order('id')
      .range(offset, offset + size - 1),
  );
}
