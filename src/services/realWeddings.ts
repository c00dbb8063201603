import { supabase } from '@/lib/supabase';
import type { PageRequest } from '@/types/catalogue';
import type { CreditedWedding, RealWedding } from '@/types/content';
import { dataOf } from './api';
import { linkedRow } from './rows';

const CREDIT = 'id, name, category, parish, photo_urls, avg_rating, review_count, price_min_jmd';

export function fetchRealWeddings(
  { after, size }: PageRequest<RealWedding>,
  vendor?: string,
): Promise<RealWedding[]> {
  return dataOf(
    supabase().rpc('published_weddings', {
      take: size,
      vendor,
      after_date: after?.date,
      after_id: after?.id,
    }),
  );
}

export async function fetchRealWedding(id: string): Promise<CreditedWedding | null> {
  const found = await linkedRow(supabase().rpc('published_weddings', { take: 1, wedding: id }));
  const wedding = found?.[0];
  if (!wedding) return null;
  const ids = wedding.vendor_ids;
  const vendors = await dataOf(supabase().from('vendors').select(CREDIT).in('id', ids));
  return { ...wedding, vendors: vendors.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)) };
}
