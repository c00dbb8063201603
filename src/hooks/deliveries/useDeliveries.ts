import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/lib/queryClient';
import { fetchDeliveries, fetchDeliveryCounts } from '@/services/deliveries';
import { Constants } from '@/types/database';
import type { Delivery, DeliveryCount, DeliveryState } from '@/types/deliveries';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export type DeliveryFilter = DeliveryState | 'all';

export function useDeliveries(filter: DeliveryFilter): PagedQuery<Delivery> {
  const states = filter === 'all' ? Constants.public.Enums.delivery_state : [filter];
  return usePagedQuery<Delivery>(['deliveries', filter], (page) => fetchDeliveries(states, page));
}

export function useDeliveryCounts(): UseQueryResult<DeliveryCount[]> {
  return useQuery({ queryKey: ['deliveries', 'counts'], queryFn: fetchDeliveryCounts });
}

export function refreshDeliveries(): Promise<void> {
  return queryClient.resetQueries({ queryKey: ['deliveries'] });
}
