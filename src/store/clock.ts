import { getCalendars } from 'expo-localization';
import { create } from 'zustand';
import { clockIn, ENGINE_CLOCK, type Clock } from '@/domain/clocks';
import { formatDay, formatTime, type Day, type DayStyle } from '@/domain/dates';

/** A timestamp, or milliseconds. */
type Moment = string | number;

/** The clock of the time zone that the device is in. */
export const useClock = create<Clock>(() => ENGINE_CLOCK);

let zone = getCalendars()[0].timeZone;

/** Hermes keeps `Date` in the zone that the app started in, wherever the phone goes. */
export function followTimeZone(): Clock {
  const [{ timeZone }] = getCalendars();
  if (timeZone && timeZone !== zone) {
    zone = timeZone;
    useClock.setState(clockIn(timeZone));
  }
  return useClock.getState();
}

export function dayOf(moment: Moment): Day {
  return useClock.getState().dayAt(new Date(moment).getTime());
}

export function formatDayOf(moment: Moment, style?: DayStyle): string {
  return formatDay(dayOf(moment), style);
}

export function formatTimeOf(moment: Moment): string {
  return formatTime(useClock.getState().timeAt(new Date(moment).getTime()));
}
