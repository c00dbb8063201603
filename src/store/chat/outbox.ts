import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { messageText } from '@/domain/chat';
import { Problem } from '@/domain/problem';
import { describeError } from '@/i18n';
import { queryClient } from '@/lib/queryClient';
import { fetchConversation, storeMessage } from '@/services/chat';
import { Messenger, type ChatView } from '@/sync/messenger';
import { requireOnline } from '../connection';
import { toast } from '../feedback';
import type { Lane } from '../lanes';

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
  // It shows as "Sending…", and the heartbeat tries again.
  flushMessages().catch(() => undefined);
}

export const messageLane: Lane = {
  open: async (disk) => {
    const opened: Messenger = new Messenger({
      disk,
      fetch: fetchConversation,
      store: storeMessage,
      onView: (view) => current === opened && useChat.setState(view),
    });
    current = opened;
    if ((await opened.load()) > 0) toast(describeError('storage_damaged'));
  },
  close: () => {
    current = null;
    useChat.setState(NO_CHAT);
  },
  flush: flushMessages,
};
