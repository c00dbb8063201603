import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf, type Day } from '@/domain/dates';

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, 30_000);
  const appState = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

/** The device's date, which turns over while the app is open. */
export function useToday(): Day {
  return useSyncExternalStore(watchClock, () => dayOf(Date.now()));
}

/** The time in milliseconds, kept to within a tick of the clock. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => watchClock(() => setNow(Date.now())), []);
  return now;
}
