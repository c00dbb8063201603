import { randomUUID } from 'node:crypto';
import { jamaicaDayOf, shiftDay } from '@/domain/dates';
import { signUp } from '../../dev/seed/accounts';
import { connectApi, connectLocalDatabase } from '../../dev/stack/clients';

export { DEMO_PASSWORD as PASSWORD } from '../../dev/seed/logins';

export const API_URL = process.env.EXPO_PUBLIC_SUPABASE_URL;
const anonKey = process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY;

/** The database as its owner, to arrange and inspect what no client could. */
export const sql = connectLocalDatabase(process.env.TEST_DB_URL);

export const visitor = () => connectApi(API_URL, anonKey);
export const newEmail = () => `${randomUUID().slice(0, 13)}@example.com`;
export const daysFromNow = (days) => shiftDay(jamaicaDayOf(Date.now()), days);

export function newUser() {
  return signUp({ url: API_URL, anonKey }, newEmail());
}

export async function newStaff() {
  const user = await newUser();
  await sql`update users set role = 'staff', display_name = 'Marlene' where id = ${user.id}`;
  return user;
}

export async function newCouple({ date = daysFromNow(100), names = ['Tanya', 'Andre'] } = {}) {
  const user = await newUser();
  await user.api
    .rpc('create_wedding', {
      partner_names: names,
      parish: 'St Ann',
      est_budget_jmd: 1_500_000,
      date,
      started_on: daysFromNow(0),
    })
    .throwOnError();
  const { data: wedding } = await user.api.from('weddings').select().single().throwOnError();
  return { ...user, wedding };
}

export async function addGuest({ wedding }, columns = {}) {
  const [guest] =
    await sql`insert into guests ${sql({ wedding_id: wedding.id, name: 'Aunt Pearl', email: newEmail(), allowance: 2, ...columns })} returning *`;
  const link = { token: wedding.rsvp_token, key: guest.link_key };
  return { ...guest, link, path: `/rsvp/${link.token}/${link.key}` };
}

/** Calls an Edge Function, as a visitor unless an account is given. */
export async function invoke(name, body, account) {
  const { data, response } = await (account?.api ?? visitor()).functions.invoke(name, { body });
  return { status: response.status, body: response.ok ? data : await response.json() };
}

/** Reads or steers a stand-in. */
export async function outside(path, method = 'GET', body) {
  const response = await fetch(process.env.TEST_OUTSIDE_URL + path, {
    method,
    body: body && JSON.stringify(body),
  });
  return response.json();
}

export const mailTo = (address) => outside(`/mail/to/${address}`);
