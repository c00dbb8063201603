import { randomUUID } from 'node:crypto';
import { UserDisk } from '@/lib/userDisk';
import { Replica } from '@/sync/replica';

export function memoryStorage() {
  const items = new Map();
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => items.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}

/** The app's own sync code with no screens. Starting again on the same storage is a restart. */
export async function startDevice(
  account,
  { storage = memoryStorage(), skewMs = 0, wire = (send) => send() } = {},
) {
  const device = { storage, rows: (table) => Object.values(device.view.tables[table] ?? {}) };
  device.replica = new Replica({
    disk: new UserDisk(storage, account.id),
    exchange: (request) =>
      wire(async () => (await account.api.rpc('sync_plan', request).throwOnError()).data),
    now: () => Date.now() + skewMs,
    newId: () => randomUUID(),
    onView: (view) => (device.view = view),
  });
  await device.replica.load();
  return device;
}
