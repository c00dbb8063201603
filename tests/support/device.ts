import { randomUUID } from 'node:crypto';
import { UserDisk } from '@/lib/userDisk';
import { dataOf } from '@/services/dataOf';
import { Replica } from '@/sync/replica';
import { MemoryStorage } from '../../bench/sync/storage';

/** The app's own sync code with no screens. Starting again on the same storage is a restart. */
export async function startDevice(
  account,
  { storage = new MemoryStorage(), skewMs = 0, wire = (send) => send() } = {},
) {
  const device = {
    storage,
    skewMs,
    rows: (table) => Object.values(device.view.tables[table] ?? {}),
  };
  device.replica = new Replica({
    disk: new UserDisk(storage, account.id),
    exchange: (request) => wire(() => dataOf(account.api.rpc('sync_plan', request)), request),
    now: () => Date.now() + device.skewMs,
    newId: () => randomUUID(),
    onView: (view) => (device.view = view),
  });
  return Object.assign(device, await device.replica.load());
}

export async function syncedDevice(account, options) {
  const device = await startDevice(account, options);
  await device.replica.sync();
  return device;
}

export const guestNamed = (name) => ({
  name,
  email: null,
  phone: null,
  side: 'shared',
  allowance: 2,
});
