import type { Href } from 'expo-router';
import { z } from 'zod';
import type { PushKind } from '@/domain/push';
import { useDevice } from '@/store/device';

export type Kind = PushKind | 'task';

interface Subject {
  targetId: string | null;
  day?: string;
}

/** Where each kind leads. A notification that stands for several things has no target. */
const ROUTES: Record<Kind, (subject: Subject) => Href> = {
  chat: ({ targetId }) => `/thread/${targetId}`,
  dress: ({ targetId }) => `/thread/${targetId}`,
  rsvp: ({ targetId }) => (targetId ? `/guest/${targetId}` : '/notifications?show=rsvps'),
  task: ({ targetId, day }) => (targetId ? `/task/${targetId}` : `/plan?tool=checklist&day=${day}`),
  order: ({ targetId }) => `/order/${targetId}`,
  listing: () => '/listings',
  sale: () => '/staff/orders',
  moderation: () => '/staff/moderation',
  test: () => '/notifications/settings',
};

// Only ids and dates get through, so a payload cannot steer the app to a path of its choosing.
const payload = z.object({
  eventId: z.string(),
  userId: z.guid(),
  kind: z.enum(Object.keys(ROUTES) as Kind[]),
  targetId: z.guid().nullable().default(null),
  day: z.iso.date().optional(),
});

export type Payload = z.infer<typeof payload>;

/** Null for anything unknown, malformed or meant for an account that is not signed in here. */
export function ownPayload(data: unknown): Payload | null {
  const parsed = payload.safeParse(data).data;
  return parsed && parsed.userId === useDevice.getState().identity?.id ? parsed : null;
}

export function routeOf(subject: Subject & { kind: Kind }): Href {
  return ROUTES[subject.kind](subject);
}
