import type { KnownVendor, ListedVendor } from '@/domain/lists/vendorList';
import { supabase } from '@/lib/supabase';
import { dataOf } from './dataOf';

export async function fetchKnownVendors(): Promise<KnownVendor[]> {
  return (await dataOf(supabase().rpc('known_vendors'))) as KnownVendor[];
}

/** Gives how many of them were new. */
export function importVendors(listed: ListedVendor[], publish: boolean): Promise<number> {
  return dataOf(supabase().rpc('import_vendors', { listed, publish }));
}
