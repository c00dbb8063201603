import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchRealWedding, fetchRealWeddings } from '@/services/realWeddings';
import type { CreditedWedding, RealWedding } from '@/types/content';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export function useRealWeddings(vendorId?: string): PagedQuery<RealWedding> {
  return usePagedQuery(
    ['real_weddings', 'feed', vendorId],
    (page) => fetchRealWeddings(page, vendorId),
    12,
  );
}

export function useRealWedding(id: string): UseQueryResult<CreditedWedding | null> {
  return useQuery({ queryKey: ['real_weddings', 'one', id], queryFn: () => fetchRealWedding(id) });
}
