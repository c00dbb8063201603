// What the app and push-send agree on. Both load this file, so it imports nothing.

/** On Android sound belongs to the channel, so silent pushes of every kind share `quiet`. */
export const CHANNEL_IDS = ['chat', 'rsvp', 'dress', 'task', 'quiet'] as const;
export type ChannelId = (typeof CHANNEL_IDS)[number];

/** The sets of buttons that a notification can carry. */
export const CATEGORY_IDS = { message: 'message', reminder: 'reminder' } as const;

export interface KindRules {
  channelId: ChannelId;
  categoryId?: keyof typeof CATEGORY_IDS;
  /** Given, all unread events of the kind share one tray entry under this title. */
  groupTitle?: (count: number) => string;
}

/** The values of `notification_kind`. A message's target is its thread, and an RSVP's its guest. */
export type PushKind = 'chat' | 'rsvp' | 'dress' | 'test';

export const PUSH_KINDS: Record<PushKind, KindRules> = {
  chat: { channelId: 'chat', categoryId: CATEGORY_IDS.message },
  rsvp: { channelId: 'rsvp', groupTitle: (count) => `${count} new RSVPs` },
  dress: { channelId: 'dress', categoryId: CATEGORY_IDS.message },
  test: { channelId: 'chat' },
};

/** A push's `data`. */
export type PushData = {
  /** The id of the inbox entry: in a group, of the newest. */
  eventId: string;
  /** Who it is meant for. */
  userId: string;
  kind: PushKind;
  /** Null for a test, and for a group that stands for several targets. */
  targetId: string | null;
};

/** Notifications with one key replace each other. It is their `tag`, `collapseId` and `threadId`. */
export function trayKey(kind: PushKind, targetId: string | null): string {
  return targetId && !PUSH_KINDS[kind].groupTitle ? `${kind}:${targetId}` : kind;
}
