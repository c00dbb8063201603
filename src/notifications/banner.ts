import { create } from 'zustand';
import { switchOf } from '@/domain/push';
import type { InboxEntry } from '@/services/notifications';
import { useAttention } from '@/store/attention';
import { checkForChanges } from '@/store/heartbeat';
import type { Profile } from '@/types/plan';
import { ownPayload, type Payload } from './kinds';
import type { Arrival } from './types';

export interface Banner {
  title: string;
  body: string;
  payload: Payload;
}

export const useBanner = create<{ banner: Banner | null }>(() => ({ banner: null }));

// An event can come both by push and through the inbox. The first to arrive is shown.
const announced = new Set<string>();

function announce(banner: Banner): void {
  const { eventId, targetId } = banner.payload;
  if (announced.has(eventId)) return;
  announced.add(eventId);
  if (!targetId || targetId !== useAttention.getState().readingThread)
    useBanner.setState({ banner });
}

export function dismissBanner(): void {
  useBanner.setState({ banner: null });
}

function payloadOf({ id, user_id, kind, target_id }: InboxEntry): Payload {
  return { eventId: id, userId: user_id, kind, targetId: target_id };
}

/** Answers whether the system should show it too, which only a test needs. */
export function announceArrival({ title, body, data }: Arrival): boolean {
  void checkForChanges();
  const payload = ownPayload(data);
  if (payload?.kind === 'test') return true;
  if (payload) announce({ title, body, payload });
  return false;
}

/** Keeps to the settings that a push would have kept to. */
export function announceEntry(entry: InboxEntry, profile: Profile): void {
  const name = switchOf(entry.kind);
  if (!name || entry.muted || !profile.push_enabled || !profile[`notify_${name}`]) return;
  const discreet = profile.show_message_text ? null : entry;
  announce({
    title: discreet?.discreet_title ?? entry.title,
    body: discreet?.discreet_body ?? entry.body,
    payload: payloadOf(entry),
  });
}
