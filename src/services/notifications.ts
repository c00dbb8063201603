import type { ReadMark } from '@/domain/inbox';
import type { PushKind } from '@/domain/push';
import { supabase } from '@/lib/supabase';
import type { Database, Enums, Tables } from '@/types/database';
import { callFunction } from './callFunction';
import { dataOf } from './dataOf';
import type { PageRequest } from './paging';

export type InboxEntry = Tables<'notifications'>;

export interface Unread {
  total: number;
  /** At most a page of them. */
  newest: InboxEntry[];
}

const UNREAD_LISTED = 30;

export function fetchInbox(
  kinds: PushKind[],
  { size, after }: PageRequest<InboxEntry>,
): Promise<InboxEntry[]> {
  return dataOf(
    supabase()
      .from('notifications')
      .select()
      .in('kind', kinds)
      .lt('position', after?.position ?? Number.MAX_SAFE_INTEGER)
      .order('position', { ascending: false })
      .limit(size),
  );
}

export async function fetchUnread(): Promise<Unread> {
  const response = await supabase()
    .from('notifications')
    .select('*', { count: 'exact' })
    .is('read_at', null)
    .order('position', { ascending: false })
    .limit(UNREAD_LISTED);
  return { newest: await dataOf(Promise.resolve(response)), total: response.count ?? 0 };
}

export function fetchUnreadTargets(): Promise<Pick<InboxEntry, 'kind' | 'target_id'>[]> {
  return dataOf(
    supabase()
      .from('notifications')
      .select('kind, target_id')
      .is('read_at', null)
      .order('position', { ascending: false }),
  );
}

export async function sendReadMark(mark: ReadMark): Promise<void> {
  await dataOf(supabase().rpc('mark_notifications_read', mark));
}

export async function registerPushToken(
  device: Database['public']['Functions']['register_push_token']['Args'],
): Promise<void> {
  await dataOf(supabase().rpc('register_push_token', device));
}

export async function revokePushToken(token: string, secret: string): Promise<void> {
  await dataOf(supabase().rpc('revoke_push_token', { token, secret }));
}

export async function sendDuePushes(): Promise<void> {
  await callFunction('push-send', {});
}

/** For after a write that tells someone. If this call is lost, the minute schedule tells them. */
export function hurryPushes(): void {
  sendDuePushes().catch(() => undefined);
}

export function queueTestPush(token: string): Promise<string> {
  return dataOf(supabase().rpc('queue_test_push', { token }));
}

export function fetchTestOutcome(
  event: string,
): Promise<{ state: Enums<'delivery_state'>; reason: string | null }> {
  return dataOf(supabase().rpc('test_push_outcome', { event }).single());
}
