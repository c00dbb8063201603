import type { Thread } from '@/domain/chat';
import { t } from '@/i18n';
import { queryClient } from '@/lib/queryClient';
import { saveMute, saveReadMark, saveSettled } from '@/services/chat';
import { saveBlock } from '@/services/safety';
import { useAttention } from '../attention';
import { requireOnline, useConnection } from '../connection';
import { confirm, toast } from '../feedback';
import { checkForChanges } from '../heartbeat';
import { messenger, useChat } from './messages';

function refreshThreads(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['threads'] });
}

/** Marks what this device has of a thread, if the user is looking at it. */
export async function markThreadRead(id: string): Promise<void> {
  const thread = useChat.getState().conversations[id]?.thread;
  const isInSight =
    useConnection.getState().foreground && useAttention.getState().readingThread === id;
  if (!isInSight || !thread?.unread || thread.part === 'moderator') return;
  await saveReadMark(id, messenger().lastNumberIn(id));
  // The bell and the badge change too.
  await checkForChanges();
}

export async function markAnswered(id: string): Promise<void> {
  requireOnline();
  await saveSettled(id, messenger().lastNumberIn(id));
  await refreshThreads();
  if (!useChat.getState().conversations[id]?.thread.waitingSince) toast(t('staff.chats.settled'));
}

export async function toggleMute({ id, muted }: Thread): Promise<void> {
  requireOnline();
  await saveMute(id, !muted);
  await refreshThreads();
  toast(t(muted ? 'chat.menu.unmuted' : 'chat.menu.muted'));
}

export async function toggleBlock({ other, blocked }: Thread): Promise<void> {
  if (!other) return;
  requireOnline();
  const isSure =
    blocked ||
    (await confirm({
      title: t('safety.block.title', { name: other.name }),
      message: t('safety.block.message'),
      confirmLabel: t('safety.block.confirm'),
      destructive: true,
    }));
  if (!isSure) return;
  await saveBlock(other.id, !blocked);
  await refreshThreads();
}
