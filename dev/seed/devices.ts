import { randomUUID } from 'node:crypto';
import type { Database } from '@/types/database';
import type { Account } from './accounts';

export type Device = Database['public']['Functions']['register_push_token']['Args'];

export function newToken(): string {
  return `ExponentPushToken[${randomUUID()}]`;
}

/** Registers a made-up phone, as the app would a real one. */
export async function registerDevice(
  { api }: Account,
  details: Partial<Device> = {},
): Promise<Device> {
  const device = {
    token: newToken(),
    secret: randomUUID(),
    platform: 'android',
    time_zone: 'America/Jamaica',
    project: 'irie-do',
    ...details,
  };
  await api.rpc('register_push_token', device).throwOnError();
  return device;
}
