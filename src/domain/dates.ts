import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar date, as `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;

const DAY_PATTERNS = {
  full: 'EEEE d MMMM yyyy',
  long: 'EEE d MMMM yyyy',
  dayMonth: 'd MMMM',
  short: 'd MMM',
  shortWithWeekday: 'EEE d MMM',
  shortWithYear: 'd MMM yyyy',
  weekday: 'EEEE',
  weekdayInitials: 'EEEEEE',
  dayOfMonth: 'd',
  month: 'MMM',
  monthYear: 'MMMM yyyy',
};

export type DayStyle = keyof typeof DAY_PATTERNS;

/** In the zone that `Date` uses, which may no longer be the device's. */
export function engineDayOf(moment: Date | number): Day {
  return format(moment, 'yyyy-MM-dd');
}

/** Jamaica is five hours behind UTC all year. */
export function jamaicaDayOf(moment: Date | number): Day {
  return new Date(Number(moment) - 5 * 3_600_000).toISOString().slice(0, 10);
}

export function shiftDay(day: Day, days: number): Day {
  return engineDayOf(addDays(parseISO(day), days));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** Guests may answer through the 7th day before the wedding, by the date in Jamaica. */
export function haveRepliesClosed(weddingDate: Day | null, moment: Date | number): boolean {
  return weddingDate !== null && daysBetween(jamaicaDayOf(moment), weddingDate) < 7;
}

/** Monday to Sunday. */
export function weekOf(day: Day): Day[] {
  const monday = engineDayOf(startOfISOWeek(parseISO(day)));
  return Array.from({ length: 7 }, (_, index) => shiftDay(monday, index));
}

export function formatDay(day: Day, style: DayStyle = 'long'): string {
  return format(parseISO(day), DAY_PATTERNS[style]);
}

/** `15:00` as "3:00 pm". */
export function formatTime(time: string): string {
  return format(parseISO(`2000-01-01T${time}`), 'h:mm aaa');
}

export function formatOccasion(day: Day, time: string | null): string {
  return time ? `${formatDay(day, 'full')}, ${formatTime(time)}` : formatDay(day, 'full');
}

export function isDay(text: unknown): text is Day {
  return typeof text === 'string' && /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));
}
