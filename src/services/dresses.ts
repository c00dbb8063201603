import { sizePattern, wordPatterns } from '@/domain/dressSearch';
import type { ListingDetails } from '@/domain/listings';
import { supabase } from '@/lib/supabase';
import type {
  DressSearch,
  Listing,
  ListingStatus,
  ListingSummary,
  TrackedListing,
} from '@/types/dresses';
import { dataOf, linkedRow } from './dataOf';
import { latestFirst, type PageRequest } from './paging';

const SUMMARY = 'id, title, size, price_jmd, parish, photo_urls, created_at';
const TRACKED = `${SUMMARY}, status, rejection_reason, submitted_at`;
const DETAIL = `${TRACKED}, seller_id, designer, condition, description, version`;

export function fetchLiveListings(
  search: DressSearch,
  page: PageRequest<ListingSummary>,
): Promise<ListingSummary[]> {
  let found = supabase().from('dress_listings').select(SUMMARY).eq('status', 'live');
  for (const word of wordPatterns(search.typed)) found = found.regexMatch('search_text', word);
  if (search.size) found = found.regexIMatch('size', sizePattern(search.size));
  if (search.maxPrice) found = found.lte('price_jmd', search.maxPrice);
  if (search.parish) found = found.eq('parish', search.parish);
  return dataOf(latestFirst(found, 'created_at', page));
}

export async function fetchListing(id: string): Promise<Listing | null> {
  const [listing, seller_name] = await Promise.all([
    linkedRow(
      supabase().from('dress_listings').select(DETAIL).match({ id, deleted: false }).maybeSingle(),
    ),
    linkedRow(supabase().rpc('seller_name', { listing_id: id })),
  ]);
  return listing && { ...listing, seller_name };
}

export function fetchListingsOf(
  sellerId: string,
  { offset, size }: PageRequest<TrackedListing>,
): Promise<TrackedListing[]> {
  return dataOf(
    supabase()
      .from('dress_listings')
      .select(TRACKED)
      .match({ seller_id: sellerId, deleted: false })
      .order('created_at', { ascending: false })
      .range(offset, offset + size - 1),
  );
}

/** Longest waiting first. */
export function fetchReviewQueue({
  offset,
  size,
}: PageRequest<TrackedListing>): Promise<TrackedListing[]> {
  return dataOf(
    supabase()
      .from('dress_listings')
      .select(TRACKED)
      .eq('status', 'pendingReview')
      .order('submitted_at')
      .order('id')
      .range(offset, offset + size - 1),
  );
}

/** Stops at 100, as a badge does. */
export async function fetchToReviewCount(): Promise<number> {
  const waiting = supabase().from('dress_listings').select('version').eq('status', 'pendingReview');
  return (await dataOf(waiting.limit(100))).length;
}

/** Gives the status that the save left it in. */
export function putListing(target: string, details: ListingDetails): Promise<ListingStatus> {
  return dataOf(supabase().rpc('save_listing', { target, details }));
}

export async function markSold(target: string): Promise<void> {
  await dataOf(supabase().rpc('mark_listing_sold', { target }));
}

export async function markDeleted(target: string): Promise<void> {
  await dataOf(supabase().rpc('delete_listing', { target }));
}

export async function markReviewed({ id, version }: Listing, reason?: string): Promise<void> {
  await dataOf(supabase().rpc('review_listing', { target: id, seen_version: version, reason }));
}
