import type postgres from 'postgres';
import { connectApi, type Client } from '../stack/clients';
import type { Emulator } from '../stack/emulator';
import { DEMO_EMAILS, DEMO_PASSWORD } from './logins';

export interface Account {
  id: string;
  email: string;
  api: Client;
}

/** What each part of the demo is made with. */
export type Demo = Record<keyof typeof DEMO_EMAILS, Account> & { sql: postgres.Sql };

export async function signUp(
  { url, anonKey }: Pick<Emulator, 'url' | 'anonKey'>,
  email: string,
): Promise<Account> {
  const api = connectApi(url, anonKey);
  const { data, error } = await api.auth.signUp({ email, password: DEMO_PASSWORD });
  if (!data.user) throw new Error(`Could not sign up ${email}.`, { cause: error });
  return { id: data.user.id, email, api };
}

export async function seedAccounts(emulator: Emulator, sql: postgres.Sql): Promise<Demo> {
  const [couple, seller, staff] = await Promise.all([
    signUp(emulator, DEMO_EMAILS.couple),
    signUp(emulator, DEMO_EMAILS.seller),
    signUp(emulator, DEMO_EMAILS.staff),
  ]);
  await sql`update users set display_name = 'Keisha' where id = ${seller.id}`;
  await sql`update users set role = 'staff', display_name = 'Marlene' where id = ${staff.id}`;
  return { couple, seller, staff, sql };
}
