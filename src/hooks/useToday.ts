import { useCalendars } from 'expo-localization';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { jamaicaDayOf, type Day } from '@/domain/dates';
import { followTimeZone, useClock } from '@/store/clock';

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, 30_000);
  const appState = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

/** Call once, at the root. Android tells an open app of no change of zone, so it also looks. */
export function useTimeZoneWatch(): void {
  const [{ timeZone }] = useCalendars();
  useEffect(() => {
    followTimeZone();
    return watchClock(followTimeZone);
  }, [timeZone]);
}

/** The device's date, which turns over while the app is open. A new time zone redraws too. */
export function useToday(): Day {
  const { dayAt } = useClock();
  return useSyncExternalStore(watchClock, () => dayAt(Date.now()));
}

export function useJamaicaToday(): Day {
  return useSyncExternalStore(watchClock, () => jamaicaDayOf(Date.now()));
}

/** The time in milliseconds, kept to within a tick of the clock. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => watchClock(() => setNow(Date.now())), []);
  return now;
}
