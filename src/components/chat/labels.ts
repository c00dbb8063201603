import { format } from 'date-fns/format';
import type { Thread } from '@/domain/chat';
import { dayOf, daysBetween, formatDay, formatTime, type Day } from '@/domain/dates';
import { t } from '@/i18n';

export function threadTitle(thread: Thread | null | undefined, isOwn = false): string {
  if (isOwn || thread?.part === 'couple') return t('chat.assistant');
  return thread?.other?.name ?? t('chat.conversation');
}

export function clockTime(moment: string): string {
  return formatTime(format(moment, 'HH:mm'));
}

export function dayName(day: Day, today: Day): string {
  const daysAgo = daysBetween(day, today);
  if (daysAgo === 0) return t('chat.today');
  if (daysAgo === 1) return t('chat.yesterday');
  return formatDay(day, daysAgo < 180 ? 'shortWithWeekday' : 'shortWithYear');
}

export function timeOrDay(moment: string, today: Day): string {
  const day = dayOf(Date.parse(moment));
  return day === today ? clockTime(moment) : dayName(day, today);
}
