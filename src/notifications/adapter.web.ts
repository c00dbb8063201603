import { Problem } from '@/domain/problem';
import type { Adapter } from './types';

const nothing = (): Promise<void> => Promise.resolve();

/** A browser has the inbox and banners only. */
export const adapter: Adapter = {
  prepare: nothing,
  readPermission: () => Promise.resolve('unsupported'),
  askPermission: () => Promise.resolve('unsupported'),
  fetchToken: () => Promise.reject(new Problem('push_unsupported')),
  listen: () => () => undefined,
  listScheduled: () => Promise.resolve([]),
  schedule: nothing,
  cancel: nothing,
  listTray: () => Promise.resolve([]),
  dismiss: nothing,
  setBadge: nothing,
};
