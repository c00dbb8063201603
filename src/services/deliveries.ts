import { supabase } from '@/lib/supabase';
import type { Delivery, DeliveryCount, DeliveryState } from '@/types/deliveries';
import { dataOf } from './dataOf';
import type { PageRequest } from './paging';

export function fetchDeliveries(
  states: readonly DeliveryState[],
  { size, after }: PageRequest<Delivery>,
): Promise<Delivery[]> {
  const page = { states: [...states], page_size: size, before: after?.id };
  return dataOf(supabase().rpc('list_push_deliveries', page));
}

export function fetchDeliveryCounts(): Promise<DeliveryCount[]> {
  return dataOf(supabase().rpc('count_push_deliveries'));
}
