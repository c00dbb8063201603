import type { Day } from '@/domain/dates';
import type { WeddingDetails } from '@/domain/wedding';
import { supabase } from '@/lib/supabase';
import type { SyncReply, SyncRequest } from '@/types/plan';
import { dataOf } from './dataOf';

export async function exchangePlan(request: SyncRequest): Promise<SyncReply> {
  return (await dataOf(supabase().rpc('sync_plan', request))) as SyncReply;
}

export async function createWedding(
  { partner_names, parish, est_budget_jmd, date }: WeddingDetails,
  today: Day,
): Promise<void> {
  await dataOf(
    supabase().rpc('create_wedding', {
      partner_names,
      parish,
      est_budget_jmd,
      date: date ?? undefined,
      started_on: today,
    }),
  );
}

export function fetchRevisions(): Promise<{ topic: string; revision: number }[]> {
  return dataOf(supabase().from('revisions').select('topic, revision'));
}
