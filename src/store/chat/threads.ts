import type { Thread } from '@/domain/chat';
import { t } from '@/i18n';
import { queryClient } from '@/lib/queryClient';
import { saveMute, saveReadMark } from '@/services/chat';
import { saveBlock } from '@/services/safety';
import { requireOnline } from '../connection';
import { confirm, toast } from '../feedback';
import { checkForChanges } from '../heartbeat';

function refreshThreads(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['threads'] });
}

export async function markRead(threadId: string, through: number): Promise<void> {
  await saveReadMark(threadId, through);
  // The bell and the badge change too.
  await checkForChanges();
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
