import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { VENDORS_PER_CALL, type KnownVendor, type ListedVendor } from '@/domain/lists/vendorList';
import { refreshEverything } from '@/lib/queryClient';
import { fetchKnownVendors, importVendors } from '@/services/vendorImport';
import { requireOnline } from '@/store/connection';

interface VendorImport {
  /** Gives how many were new. After a failure, running it again duplicates nothing. */
  run: (vendors: ListedVendor[], publish: boolean) => Promise<number>;
  progress: { done: number; total: number } | null;
}

export function useKnownVendors(): UseQueryResult<KnownVendor[]> {
  return useQuery({
    queryKey: ['knownVendors'],
    queryFn: fetchKnownVendors,
    // Fetched once a visit, so the preview holds still.
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useVendorImport(): VendorImport {
  const [progress, setProgress] = useState<VendorImport['progress']>(null);

  async function run(vendors: ListedVendor[], publish: boolean): Promise<number> {
    requireOnline();
    let added = 0;
    try {
      for (let done = 0; done < vendors.length; done += VENDORS_PER_CALL) {
        setProgress({ done, total: vendors.length });
        added += await importVendors(vendors.slice(done, done + VENDORS_PER_CALL), publish);
      }
    } finally {
      void refreshEverything();
    }
    return added;
  }

  return { run, progress };
}
