import type { Thread } from '@/domain/chat';
import { daysBetween, formatDay, type Day } from '@/domain/dates';
import { t } from '@/i18n';
import { dayOf, formatTimeOf } from '@/store/clock';

export function threadTitle(thread: Thread | null | undefined, isOwn = false): string {
  if (isOwn || thread?.part === 'couple') return t('chat.assistant');
  return thread?.other?.name ?? t('chat.conversation');
}

export function dayName(day: Day, today: Day): string {
  const daysAgo = daysBetween(day, today);
  if (daysAgo === 0) return t('chat.today');
  if (daysAgo === 1) return t('chat.yesterday');
  return formatDay(day, daysAgo < 180 ? 'shortWithWeekday' : 'shortWithYear');
}

export function timeOrDay(moment: string, today: Day): string {
  const day = dayOf(moment);
  return day === today ? formatTimeOf(moment) : dayName(day, today);
}
