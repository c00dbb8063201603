import { scheduleTasks } from '@/domain/checklist';
import { shiftDay } from '@/domain/dates';
import { CATEGORY_IDS } from '@/domain/push';
import { wantedReminders, type Reminder } from '@/domain/reminders';
import { dotted } from '@/domain/text';
import { t } from '@/i18n';
import { serialised } from '@/lib/turns';
import { followTimeZone } from '@/store/clock';
import { attempt, offer } from '@/store/feedback';
import { planRows, updateRecord, usePlan } from '@/store/plan';
import type { Fields } from '@/sync/kinds';
import type { ScheduledTask } from '@/types/plan';
import { adapter } from './adapter';
import { ownPayload, type Payload } from './kinds';
import { usePermission } from './state';
import type { Arrival, LocalNotification } from './types';

const TITLES_SHOWN = 3;
// iOS refuses a time that passes while the request is on its way.
const LEAD_MS = 2000;

export function currentTasks(): ScheduledTask[] {
  const [wedding] = planRows('weddings');
  return wedding ? scheduleTasks(planRows('tasks'), wedding) : [];
}

function notificationOf({ day, atMs, tasks, quiet }: Reminder, userId: string): LocalNotification {
  const targetId = (tasks.length === 1 && tasks[0]?.id) || null;
  const channelId = quiet ? 'quiet' : 'task';
  const unlisted = tasks.length - TITLES_SHOWN;
  return {
    id: `task:${day}`,
    atMs,
    channelId,
    categoryId: targetId ? CATEGORY_IDS.reminder : undefined,
    title: t('notifications.reminder.title', { count: tasks.length }),
    body: dotted(
      ...tasks.slice(0, TITLES_SHOWN).map(({ title }) => title),
      unlisted > 0 && t('notifications.reminder.more', { count: unlisted }),
    ),
    data: {
      // iOS does not give a trigger's date back, so the id carries what a comparison needs.
      eventId: [atMs, channelId, targetId].join(),
      userId,
      kind: 'task',
      day,
      ...(targetId && { targetId }),
    } satisfies Partial<Payload>,
  };
}

function wantedNotifications(): LocalNotification[] {
  const [profile] = planRows('users');
  if (!profile || usePermission.getState().permission !== 'granted') return [];
  return wantedReminders(currentTasks(), profile, Date.now(), followTimeZone()).map((reminder) =>
    notificationOf(reminder, profile.id),
  );
}

function missingFrom<Item extends Arrival>(others: Arrival[], items: Item[]): Item[] {
  const summarise = ({ title, body, data }: Arrival): string =>
    [ownPayload(data)?.eventId, title, body].join();
  const known = new Set(others.map(summarise));
  return items.filter((item) => !known.has(summarise(item)));
}

/**
 * Applies the difference between what the plan calls for and what the system holds. One whose time
 * has passed is never scheduled, but is left if it is still waiting, since Android can run late.
 */
export const reconcileReminders = serialised(async () => {
  const scheduled = await adapter.listScheduled();
  const wanted = wantedNotifications();
  await Promise.all(missingFrom(wanted, scheduled).map(({ id }) => adapter.cancel(id)));
  await Promise.all(
    missingFrom(scheduled, wanted)
      .filter(({ atMs }) => atMs > Date.now() + LEAD_MS)
      .map(adapter.schedule),
  );
});

/** "Mark done" and "Tomorrow". They go through the outbox, so they work offline. */
export async function settleTask(id: string, action: 'done' | 'tomorrow'): Promise<void> {
  const before = usePlan.getState().tables.tasks?.[id];
  const edits: Partial<Fields<'task'>> =
    action === 'done'
      ? { done: true }
      : { due_date: shiftDay(followTimeZone().dayAt(Date.now()), 1), days_before: null };
  await updateRecord('task', id, edits);
  if (!before) return;

  const { title, done, due_date, days_before } = before;
  void offer(t(`notifications.reminder.${action}`, { title }), t('common.undo')).then(
    (undone) => undone && attempt(updateRecord('task', id, { done, due_date, days_before })),
  );
}
