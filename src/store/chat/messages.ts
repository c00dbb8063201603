import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { messageText } from '@/domain/chat';
import { Problem } from '@/domain/problem';
import { describeError, t } from '@/i18n';
import { queryClient } from '@/lib/queryClient';
import { fetchConversation, storeMessage } from '@/services/chat';
import { Messenger, type ChatView } from '@/sync/messenger';
import { useAttention } from '../attention';
import { requireOnline } from '../connection';
import { confirm, offer, toast } from '../feedback';
import type { Lane } from '../lanes';
import { closeDrafts, openDrafts } from './drafts';
import { openThread } from './openThread';

const NO_CHAT: ChatView = { conversations: {}, unsent: [] };

export const THREAD_LISTS = ['threads', 'lists'];

export const useChat = create<ChatView>(() => NO_CHAT);

let current: Messenger | null = null;

export function messenger(): Messenger {
  if (!current) throw new Problem('signed_out');
  return current;
}

/** Resolves once the server has answered for every message that was waiting. */
export async function flushMessages(): Promise<void> {
  if (!current?.hasWaiting) return;
  requireOnline();
  await current.flush();
  void queryClient.invalidateQueries({ queryKey: THREAD_LISTS });
}

function flushInBackground(): void {
  // What fails shows as "Sending…", and the heartbeat tries again.
  flushMessages().catch(() => undefined);
}

/** Resolves once the message is on disk, from where it is sent as soon as it can be. */
export async function sendMessage(
  threadId: string,
  typed: string,
  vendorId: string | null = null,
): Promise<void> {
  const { data: text, error } = messageText.safeParse(typed);
  if (error || !(text || vendorId)) throw new Problem(error?.issues[0]?.message ?? 'message_empty');
  const sentAt = new Date().toISOString();
  await messenger().enqueue({ id: randomUUID(), threadId, text: text ?? '', vendorId, sentAt });
  flushInBackground();
}

export async function resendRefused(id: string): Promise<void> {
  await messenger().requeueRefused(id);
  flushInBackground();
}

export async function discardRefused(id: string): Promise<void> {
  const question = { title: t('chat.message.deleteTitle'), confirmLabel: t('common.delete') };
  if (await confirm({ ...question, destructive: true })) await messenger().discardRefused(id);
}

async function pointToRefusal(threadId: string): Promise<void> {
  if (useAttention.getState().readingThread === threadId) return;
  if (await offer(t('chat.message.refused'), t('chat.message.see'))) openThread(threadId);
}

export const messageLane: Lane = {
  open: async (disk) => {
    const opened: Messenger = new Messenger({
      disk,
      fetch: fetchConversation,
      store: storeMessage,
      onView: (view) => current === opened && useChat.setState(view),
      onRefusal: (threadId) => void pointToRefusal(threadId),
    });
    current = opened;
    const [damaged] = await Promise.all([opened.load(), openDrafts(disk)]);
    if (damaged > 0) toast(describeError('storage_damaged'));
  },
  close: () => {
    current = null;
    closeDrafts();
    useChat.setState(NO_CHAT);
  },
  flush: flushMessages,
};
