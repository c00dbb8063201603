import { useEffect, useRef } from 'react';
import { announceEntry } from '@/notifications/banner';
import { reflectUnread } from '@/notifications/start';
import { useConnection } from '@/store/connection';
import { useProfile } from '../usePlanRows';
import { useUnread, useUnreadCount } from './useUnread';

/** Drives banners, the badge and the tray from the inbox, so none depends on a push arriving. */
export function useInboxWatch(): void {
  const { data, dataUpdatedAt, refetch } = useUnread();
  const count = useUnreadCount();
  const profile = useProfile();
  const foreground = useConnection((connection) => connection.foreground);
  const visit = useRef<{ sinceMs: number; seenUpTo?: number } | null>(null);

  useEffect(() => {
    visit.current = foreground ? { sinceMs: Date.now() } : null;
    if (foreground) void refetch({ cancelRefetch: false });
  }, [foreground, refetch]);

  useEffect(() => {
    if (!data || !visit.current || dataUpdatedAt < visit.current.sinceMs) return;
    reflectUnread(count);

    // A visit's first answer is what came while the app was away, which is the bell's to tell.
    const { seenUpTo } = visit.current;
    const news = data.newest.filter(({ position }) => position > (seenUpTo ?? Infinity));
    if (profile) for (const entry of news.reverse()) announceEntry(entry, profile);
    visit.current.seenUpTo = Math.max(seenUpTo ?? 0, data.newest[0]?.position ?? 0);
  }, [data, dataUpdatedAt, count, profile]);
}
