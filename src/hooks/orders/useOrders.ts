import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  fetchOrdersOf,
  fetchPlacedOrders,
  fetchRefunds,
  fetchToShipCount,
  type PlacedStatus,
} from '@/services/orders';
import { orderQuery } from '@/store/orders';
import type { Order, OrderWithRefunds, Refund } from '@/types/shop';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export function useOrder(id: string): UseQueryResult<OrderWithRefunds | null> {
  return useQuery(orderQuery(id));
}

export function useOrdersOf(userId: string): PagedQuery<Order> {
  return usePagedQuery<Order>(['orders', 'of', userId], (page) => fetchOrdersOf(userId, page));
}

export function usePlacedOrders(status: PlacedStatus): PagedQuery<Order> {
  return usePagedQuery<Order>(['orders', status], (page) => fetchPlacedOrders(status, page));
}

export function useRefunds(): PagedQuery<Refund> {
  return usePagedQuery(['orders', 'refunds'], fetchRefunds);
}

export function useToShipCount(): number {
  return useQuery({ queryKey: ['orders', 'toShip'], queryFn: fetchToShipCount }).data ?? 0;
}
