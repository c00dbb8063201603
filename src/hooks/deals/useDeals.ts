import { fetchDeals } from '@/services/deals';
import type { Deal } from '@/types/content';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { useJamaicaToday } from '../useToday';

/** Those ending soonest first. The key turns at midnight in Jamaica, when the last day's deals end. */
export function useDeals(vendorId?: string): PagedQuery<Deal> {
  const today = useJamaicaToday();
  return usePagedQuery(['deals', today, vendorId], (page) => fetchDeals(page, vendorId), 12);
}
