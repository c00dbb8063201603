import { router } from 'expo-router';
import { PUSH_KINDS } from '@/domain/push';
import { sendMessage } from '@/store/chat/messages';
import { checkForChanges } from '@/store/heartbeat';
import { markRead } from '@/store/readMarks';
import { dismissBanner } from './banner';
import { ownPayload, routeOf, type Payload } from './kinds';
import { settleTask } from './reminders';
import { usePushMemory } from './state';
import type { Tap } from './types';

const TAPS_REMEMBERED = 20;

/** From the tray or a banner. */
export function openNotification(payload: Payload): void {
  dismissBanner();
  const { eventId, kind, targetId } = payload;
  // A group leads to the inbox, where each of its events should still stand out.
  if (kind !== 'task' && (targetId || !PUSH_KINDS[kind].groupTitle)) markRead({ event: eventId });
  router.navigate(routeOf(payload));
}

/** By event, not by the system's id, which a push shares with the one that it replaced. */
function isFirstReport(key: string): boolean {
  const { handledTaps } = usePushMemory.getState();
  if (handledTaps.includes(key)) return false;
  usePushMemory.setState({ handledTaps: [key, ...handledTaps].slice(0, TAPS_REMEMBERED) });
  return true;
}

export async function handleTap({ action, text, data }: Tap): Promise<void> {
  const payload = ownPayload(data);
  if (!payload || !isFirstReport(`${payload.eventId}:${action}`)) return;
  const { targetId } = payload;
  void checkForChanges();

  if (targetId && (action === 'done' || action === 'tomorrow')) return settleTask(targetId, action);
  openNotification(payload);
  if (targetId && action === 'reply' && text.trim()) await sendMessage(targetId, text);
}
