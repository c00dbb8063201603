import type { QueryObserverOptions } from '@tanstack/react-query';
import { queryClient } from '@/lib/queryClient';
import { fetchOrder, markCancelled, markShipped } from '@/services/orders';
import { releaseStock } from '@/services/payments';
import type { OrderWithRefunds } from '@/types/shop';
import { requireOnline } from './connection';

export function orderQuery(id: string): QueryObserverOptions<OrderWithRefunds | null> {
  return { queryKey: ['orders', 'one', id], queryFn: () => fetchOrder(id) };
}

export function refreshOrders(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['orders'] });
}

async function closeOrder(close: () => Promise<void>): Promise<void> {
  requireOnline();
  // A refusal means that a colleague got there first, which is worth showing too.
  await close().finally(refreshOrders);
  // Refunds and tells the buyer now. If this is lost, the schedule does both.
  void Promise.allSettled([releaseStock({}).then(refreshOrders)]);
}

export function shipOrder(id: string): Promise<void> {
  return closeOrder(() => markShipped(id));
}

export function cancelOrder(id: string, reason: string | null): Promise<void> {
  return closeOrder(() => markCancelled(id, reason));
}
