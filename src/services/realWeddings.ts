import { supabase } from '@/lib/supabase';
import type { CreditedWedding, RealWedding } from '@/types/content';
import { dataOf, linkedRow } from './dataOf';
import type { PageRequest } from './paging';
import { VENDOR_SUMMARY } from './vendors';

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
  const vendors = await dataOf(supabase().from('vendors').select(VENDOR_SUMMARY).in('id', ids));
  return { ...wedding, vendors: vendors.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)) };
}
