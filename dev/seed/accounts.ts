import { randomUUID } from 'node:crypto';
import type postgres from 'postgres';
import { jamaicaDayOf } from '@/domain/dates';
import type { Database } from '@/types/database';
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

type Api = Pick<Emulator, 'url' | 'anonKey'>;
type FirstRun = Database['public']['Functions']['create_wedding']['Args'];

export function newEmail(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

export async function signUp({ url, anonKey }: Api, email = newEmail()): Promise<Account> {
  const api = connectApi(url, anonKey);
  const { data, error } = await api.auth.signUp({ email, password: DEMO_PASSWORD });
  if (!data.user) throw new Error(`Could not sign up ${email}.`, { cause: error });
  return { id: data.user.id, email, api };
}

export async function signUpStaff(
  backend: Api,
  sql: postgres.Sql,
  email?: string,
): Promise<Account> {
  const staff = await signUp(backend, email);
  await sql`update users set role = 'staff', display_name = 'Marlene' where id = ${staff.id}`;
  return staff;
}

/** Fills in the first-run form, as Tanya and Andre unless `answers` say otherwise. */
export async function startWedding(
  { api }: Account,
  answers: Partial<FirstRun> = {},
): Promise<void> {
  await api
    .rpc('create_wedding', {
      partner_names: ['Tanya', 'Andre'],
      parish: 'St Ann',
      est_budget_jmd: 1_500_000,
      started_on: jamaicaDayOf(Date.now()),
      ...answers,
    })
    .throwOnError();
}

export async function seedAccounts(emulator: Emulator, sql: postgres.Sql): Promise<Demo> {
  const [couple, seller, staff] = await Promise.all([
    signUp(emulator, DEMO_EMAILS.couple),
    signUp(emulator, DEMO_EMAILS.seller),
    signUpStaff(emulator, sql, DEMO_EMAILS.staff),
  ]);
  await sql`update users set display_name = 'Keisha' where id = ${seller.id}`;
  return { couple, seller, staff, sql };
}
