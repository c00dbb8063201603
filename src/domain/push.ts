// What the app and push-send agree on. Both load this file, so it imports nothing.

/** Each is a row in the settings, the column `notify_<name>` of `users`, and an Android channel. */
export const SWITCHES = ['chat', 'rsvp', 'dress', 'task', 'order'] as const;
type Switch = (typeof SWITCHES)[number];

/** On Android sound belongs to the channel, so silent pushes of every kind share `quiet`. */
export const CHANNEL_IDS = [...SWITCHES, 'quiet'] as const;
export type ChannelId = (typeof CHANNEL_IDS)[number];

/** The sets of buttons that a notification can carry. */
export const CATEGORY_IDS = { message: 'message', reminder: 'reminder' } as const;

export interface KindRules {
  channelId: Switch;
  categoryId?: keyof typeof CATEGORY_IDS;
  /** Given, all unread events of the kind share one tray entry under this title. */
  groupTitle?: (count: number) => string;
}

/** The values of `notification_kind`. Its target is a thread, a guest, an order or a listing. */
export type PushKind =
  'chat' | 'rsvp' | 'dress' | 'order' | 'listing' | 'sale' | 'moderation' | 'test';

export const PUSH_KINDS: Record<PushKind, KindRules> = {
  chat: { channelId: 'chat', categoryId: CATEGORY_IDS.message },
  rsvp: { channelId: 'rsvp', groupTitle: (count) => `${count} new RSVPs` },
  dress: { channelId: 'dress', categoryId: CATEGORY_IDS.message },
  order: { channelId: 'order' },
  listing: { channelId: 'order' },
  sale: { channelId: 'order', groupTitle: (count) => `${count} new orders` },
  moderation: { channelId: 'order', groupTitle: (count) => `${count} listings to review` },
  test: { channelId: 'chat' },
};

/** A test has none, as it was asked for. */
export function switchOf(kind: PushKind): Switch | null {
  return kind === 'test' ? null : PUSH_KINDS[kind].channelId;
}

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
