import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchVendor, searchVendors } from '@/services/vendors';
import type { Vendor, VendorSummary } from '@/types/catalogue';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { useSettled } from '../useSettled';

/** Null once the vendor is deleted, or unpublished to anyone but staff. */
export function useVendor(id: string): UseQueryResult<Vendor | null> {
  return useQuery({ queryKey: ['vendors', 'one', id], queryFn: () => fetchVendor(id) });
}

export function useVendorSearch(typed: string): PagedQuery<VendorSummary> {
  const words = useSettled(typed.trim());
  return usePagedQuery(['vendors', 'search', words], (page) => searchVendors(words, page));
}
