import { supabase } from '@/lib/supabase';
import type { Deal } from '@/types/content';
import { dataOf } from './dataOf';
import type { PageRequest } from './paging';

export function fetchDeals({ after, size }: PageRequest<Deal>, vendor?: string): Promise<Deal[]> {
  return dataOf(
    supabase().rpc('running_deals', {
      take: size,
      vendor,
      after_end: after?.ends_at,
      after_id: after?.id,
    }),
  );
}
