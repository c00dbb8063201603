import { PUSH_KINDS, trayKey, type ChannelId, type PushData } from '../push.ts';

// Far more than a lock screen shows, and leaves room within 4,096 bytes for what Expo adds.
const MAX_TITLE_BYTES = 300;
const MAX_BODY_BYTES = 1200;
const TTL_SECONDS = 24 * 60 * 60;

/** One event on its way to one device, as `claim_pushes` hands it out. */
export interface Delivery extends PushData {
  id: number;
  attempt: number;
  token: string;
  platform: 'ios' | 'android';
  project: string;
  title: string;
  body: string;
  inQuietHours: boolean;
  unread: number;
  /** The device was lately told of another event in this group, which is still unread. */
  inBurst: boolean;
  /** How many targets have unread events in this group, up to this one. */
  groupSize: number;
}

export interface Message {
  to: string;
  title: string;
  body: string;
  data: PushData;
  priority: 'high';
  ttl: number;
  sound: 'default' | null;
  interruptionLevel: 'active' | 'passive';
  channelId: ChannelId;
  categoryId?: string;
  badge?: number;
  collapseId: string;
  tag: string;
  threadId: string;
}

export interface Push {
  message: Message;
  covers: Delivery[];
}

const utf8 = new TextEncoder();
const characters = new Intl.Segmenter();

/** As sent, where a quote or a line break takes two. */
function bytesInJson(text: string): number {
  return utf8.encode(JSON.stringify(text).slice(1, -1)).length;
}

function shortened(text: string, maxBytes: number): string {
  if (bytesInJson(text) <= maxBytes) return text;
  let bytes = bytesInJson('…');
  let kept = '';
  for (const { segment } of characters.segment(text)) {
    bytes += bytesInJson(segment);
    if (bytes > maxBytes) break;
    kept += segment;
  }
  return `${kept}…`;
}

function messageFor(delivery: Delivery): Message {
  const { eventId, userId, kind, targetId, title, body, groupSize } = delivery;
  const { channelId, categoryId, groupTitle } = PUSH_KINDS[kind];
  const said =
    groupTitle && groupSize > 1
      ? { title: groupTitle(groupSize), body: title, targetId: null }
      : { title, body, targetId };
  const silent = delivery.inQuietHours || delivery.inBurst;
  const key = trayKey(kind, targetId);
  return {
    to: delivery.token,
    title: shortened(said.title, MAX_TITLE_BYTES),
    body: shortened(said.body, MAX_BODY_BYTES),
    data: { eventId, userId, kind, targetId: said.targetId },
    priority: 'high',
    ttl: TTL_SECONDS,
    sound: silent ? null : 'default',
    interruptionLevel: silent ? 'passive' : 'active',
    channelId: silent ? 'quiet' : channelId,
    collapseId: key,
    tag: key,
    threadId: key,
    ...(delivery.platform === 'ios' && { categoryId, badge: delivery.unread }),
  };
}

/** One push for each delivery, except that a grouped kind's newest speaks for the rest. */
export function composePushes(oldestFirst: Delivery[]): Push[] {
  const pushes = new Map<string | number, Push>();
  for (const delivery of oldestFirst) {
    const { id, kind, token } = delivery;
    const group = PUSH_KINDS[kind].groupTitle ? kind + token : id;
    pushes.set(group, {
      message: messageFor(delivery),
      covers: [...(pushes.get(group)?.covers ?? []), delivery],
    });
  }
  return [...pushes.values()];
}
