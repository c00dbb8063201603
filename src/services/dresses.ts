import { supabase } from '@/lib/supabase';
import type { Listing, ListingSummary, PageRequest } from '@/types/catalogue';
import { dataOf } from './api';
import { linkedRow } from './rows';

const SUMMARY = 'id, title, size, price_jmd, parish, photo_urls, created_at';
const DETAIL = `${SUMMARY}, seller_id, designer, condition, description, status`;

/** Newest first. Paging by the last one seen skips nothing when a dress sells meanwhile. */
export function fetchLiveListings({
  after,
  size,
}: PageRequest<ListingSummary>): Promise<ListingSummary[]> {
  const live = supabase().from('dress_listings').select(SUMMARY).eq('status', 'live');
  const unseen = after
    ? live
        .lte('created_at', after.created_at)
        .or(`created_at.lt.${after.created_at},id.gt.${after.id}`)
    : live;
  return dataOf(unseen.order('created_at', { ascending: false }).order('id').limit(size));
}

export async function fetchListing(id: string): Promise<Listing | null> {
  const [listing, seller_name] = await Promise.all([
    linkedRow(supabase().from('dress_listings').select(DETAIL).eq('id', id).maybeSingle()),
    linkedRow(supabase().rpc('seller_name', { listing_id: id })),
  ]);
  return listing && { ...listing, seller_name };
}
