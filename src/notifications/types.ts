import type { ChannelId, KindRules } from '@/domain/push';

export type Permission = 'granted' | 'askable' | 'blocked' | 'unsupported';

export type Action = 'open' | 'done' | 'tomorrow' | 'reply';

export interface Arrival {
  title: string;
  body: string;
  data: unknown;
}

export interface Tap {
  action: Action;
  /** What was typed into "Reply". */
  text: string;
  data: unknown;
}

export interface LocalNotification extends Arrival {
  id: string;
  atMs: number;
  channelId: ChannelId;
  categoryId: KindRules['categoryId'];
  data: Record<string, unknown>;
}

export interface TrayEntry {
  id: string;
  /** On a push that Android displayed by itself, which keeps none of its `data`. */
  tag: string | null;
  data: unknown;
}

export interface Listeners {
  /** For one that arrives while the app is open. Answers whether the system should show it. */
  onArrival: (arrival: Arrival) => boolean;
  /** Also told of the tap that started the app. */
  onTap: (tap: Tap) => void;
  onTokenChange: () => void;
}

/** All that the app asks of the platform's notifications. */
export interface Adapter {
  /** Creates the channels and the sets of buttons. */
  prepare: () => Promise<void>;
  readPermission: () => Promise<Permission>;
  askPermission: () => Promise<Permission>;
  fetchToken: () => Promise<{ token: string; project: string }>;
  /** Gives the function that stops listening. */
  listen: (listeners: Listeners) => () => void;
  listScheduled: () => Promise<(Arrival & { id: string })[]>;
  /** Replaces any that has the same id. */
  schedule: (notification: LocalNotification) => Promise<unknown>;
  cancel: (id: string) => Promise<void>;
  listTray: () => Promise<TrayEntry[]>;
  dismiss: (id: string) => Promise<void>;
  setBadge: (count: number) => Promise<void>;
}
