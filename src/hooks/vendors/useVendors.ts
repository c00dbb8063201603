import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchVendor, searchVendors } from '@/services/vendors';
import { useCompare } from '@/store/compare';
import type { Vendor } from '@/types/catalogue';
import type { ComparedVendor, FoundVendor, VendorSearch } from '@/types/directory';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { useSettled } from '../useSettled';

function vendorQuery(id: string): UseQueryOptions<Vendor | null> {
  return { queryKey: ['vendors', 'one', id], queryFn: () => fetchVendor(id) };
}

/** Null once the vendor is deleted, or unpublished to anyone but staff. */
export function useVendor(id: string): UseQueryResult<Vendor | null> {
  return useQuery(vendorQuery(id));
}

/** Each search is its own query, so a slow reply to an old one never shows as the new one's. */
export function useVendorSearch(
  search: VendorSearch,
): PagedQuery<FoundVendor> & { isWholeDirectory: boolean } {
  const settled = { ...search, typed: useSettled(search.typed.trim()) };
  return {
    ...usePagedQuery<FoundVendor>(['vendors', 'search', settled], (page) =>
      searchVendors(settled, page),
    ),
    isWholeDirectory: !settled.typed && !search.category && !search.parish && !search.withDeal,
  };
}

/** The vendors in Compare: as they were when chosen, until the server says how they are now. */
export function useComparedVendors(): (ComparedVendor & { listed: boolean })[] {
  const chosen = useCompare((compare) => compare.vendors);
  const queries = useQueries({ queries: chosen.map(({ id }) => vendorQuery(id)) });
  return chosen.map((copy, index) => {
    const latest = queries[index]?.data;
    return { ...(latest ?? copy), listed: latest === undefined || !!latest?.published };
  });
}
