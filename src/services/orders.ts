import { supabase } from '@/lib/supabase';
import type { Order, OrderWithRefunds, Refund } from '@/types/shop';
import { dataOf, linkedRow } from './dataOf';
import type { PageRequest } from './paging';

const REFUND =
  'id, order_id, description, amount_jmd, state, refund_reason, processor_ref, created_at';
const REFUND_STATES = ['refundDue', 'refunded'] as const;

export type PlacedStatus = 'paid' | 'shipped' | 'cancelled';

export async function fetchOrder(id: string): Promise<OrderWithRefunds | null> {
  const [order, refunds] = await Promise.all([
    linkedRow(supabase().from('orders').select<'*', Order>().eq('id', id).maybeSingle()),
    linkedRow(
      supabase()
        .from('payment_attempts')
        .select(REFUND)
        .eq('order_id', id)
        .in('state', REFUND_STATES),
    ),
  ]);
  return order && { ...order, refunds: refunds ?? [] };
}

export function fetchOrdersOf(
  userId: string,
  { offset, size }: PageRequest<Order>,
): Promise<Order[]> {
  return dataOf(
    supabase()
      .from('orders')
      .select<'*', Order>()
      .eq('user_id', userId)
      .order('created_at', { ascending: false })
      .range(offset, offset + size - 1),
  );
}

/** Those to ship come longest waiting first, and the rest latest first. */
export function fetchPlacedOrders(
  status: PlacedStatus,
  { after, size }: PageRequest<Order>,
): Promise<Order[]> {
  const ascending = status === 'paid';
  const all = supabase().from('orders').select<'*', Order>().eq('status', status);
  const unseen = after ? all.filter('created_at', ascending ? 'gt' : 'lt', after.created_at) : all;
  return dataOf(unseen.order('created_at', { ascending }).limit(size));
}

export function fetchRefunds({ offset, size }: PageRequest<Refund>): Promise<Refund[]> {
  return dataOf(
    supabase()
      .from('payment_attempts')
      .select(REFUND)
      .in('state', REFUND_STATES)
      .order('created_at', { ascending: false })
      .range(offset, offset + size - 1),
  );
}

export async function markShipped(target: string): Promise<void> {
  await dataOf(supabase().rpc('ship_order', { target }));
}

export async function markCancelled(target: string, reason: string | null): Promise<void> {
  await dataOf(supabase().rpc('cancel_order', { target, reason: reason ?? undefined }));
}

/** Stops at 100, as a badge does. */
export async function fetchToShipCount(): Promise<number> {
  return (await dataOf(supabase().from('orders').select('number').eq('status', 'paid').limit(100)))
    .length;
}
