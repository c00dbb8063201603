import type { Conversation, EndedThread, Thread, UnsentMessage } from '@/domain/chat';
import { supabase } from '@/lib/supabase';
import { dataOf } from './dataOf';
import { hurryPushes } from './notifications';

export type ThreadListName = 'my_threads' | 'staff_threads';

export interface ThreadCounts {
  unread: number;
  waiting: number;
}

/** Null when the thread has ended, or was never this user's. */
export async function fetchConversation(
  thread: string,
  range: { after?: number; before?: number },
): Promise<Conversation | null> {
  const found: unknown = await dataOf(supabase().rpc('conversation', { thread, ...range }));
  return found as Conversation | null;
}

/** Gives what the thread holds after the message numbered `after`, this one included. */
export async function storeMessage(
  sender: string,
  { id, threadId, text, vendorId }: UnsentMessage,
  after: number,
): Promise<Conversation> {
  const message = { id, thread: threadId, text, vendor: vendorId ?? undefined };
  const stored: unknown = await dataOf(
    supabase().rpc('send_message', { ...message, sender, after }),
  );
  hurryPushes();
  return stored as Conversation;
}

export async function fetchThreads(
  list: ThreadListName,
  page: { skip: number; take: number },
): Promise<(Thread | EndedThread)[]> {
  const threads: unknown = await dataOf(supabase().rpc(list, page));
  return threads as (Thread | EndedThread)[];
}

export function fetchThreadCounts(): Promise<ThreadCounts> {
  return dataOf(supabase().rpc('thread_counts').single());
}

export async function saveReadMark(thread: string, through: number): Promise<void> {
  await dataOf(supabase().rpc('read_thread', { thread, through }));
}

export async function saveSettled(thread: string, through: number): Promise<void> {
  await dataOf(supabase().rpc('settle_thread', { thread, through }));
}

export async function saveMute(thread: string, muted: boolean): Promise<void> {
  await dataOf(supabase().rpc('mute_thread', { thread, muted }));
}

/** Gives the id of this buyer's one thread about a listing. */
export function openDressThread(listing: string): Promise<string> {
  return dataOf(supabase().rpc('open_dress_thread', { listing }));
}
