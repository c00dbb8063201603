import type { Report } from '@/domain/reports';
import { supabase } from '@/lib/supabase';
import { dataOf } from './dataOf';

export async function fileReport({ note, ...report }: Report): Promise<void> {
  await dataOf(supabase().rpc('file_report', { ...report, note: note ?? undefined }));
}

export async function saveBlock(userId: string, blocked: boolean): Promise<void> {
  const blocks = supabase().from('blocks');
  await dataOf(
    blocked
      ? blocks.upsert({ blocked_id: userId }, { ignoreDuplicates: true })
      : blocks.delete().eq('blocked_id', userId),
  );
}
