import { trayKey } from '@/domain/push';
import { serialised } from '@/lib/turns';
import { fetchUnreadTargets } from '@/services/notifications';
import { useAttention } from '@/store/attention';
import { useConnection } from '@/store/connection';
import { useDevice } from '@/store/device';
import { adapter } from './adapter';
import { ownPayload } from './kinds';
import { currentTasks } from './reminders';
import type { TrayEntry } from './types';

/** Null for a reminder, and for what is not this account's. */
function pushKeyOf({ tag, data }: TrayEntry): string | null {
  const payload = ownPayload(data);
  return payload && payload.kind !== 'task' ? trayKey(payload.kind, payload.targetId) : tag;
}

/** What the phone can tell by itself. */
function isSpent(entry: TrayEntry): boolean {
  if (!useDevice.getState().identity) return true;
  const payload = ownPayload(entry.data);
  if (payload?.kind === 'task') {
    return !currentTasks().some(
      ({ id, due, done }) => !done && due === payload.day && id === (payload.targetId ?? id),
    );
  }
  const key = pushKeyOf(entry);
  const reading = useConnection.getState().foreground && useAttention.getState().readingThread;
  return key === null || (!!reading && key.endsWith(reading));
}

async function dismiss(entries: TrayEntry[]): Promise<void> {
  await Promise.all(entries.map(({ id }) => adapter.dismiss(id)));
}

/** Takes out of the tray whatever has been dealt with, here or on another phone. */
export const tidyTray = serialised(async () => {
  const entries = await adapter.listTray();
  await dismiss(entries.filter(isSpent));
  if (!useDevice.getState().identity) return adapter.setBadge(0);

  const pushes = entries.filter((entry) => !isSpent(entry) && pushKeyOf(entry));
  if (pushes.length === 0 || !useConnection.getState().online) return;
  // Asked after the tray was listed, so a push that has only just come is never taken for read.
  const unread = new Set<string | null>(
    (await fetchUnreadTargets()).map(({ kind, target_id }) => trayKey(kind, target_id)),
  );
  await dismiss(pushes.filter((entry) => !unread.has(pushKeyOf(entry))));
});
