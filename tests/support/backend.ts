import { setTimeout as sleep } from 'node:timers/promises';
import { jamaicaDayOf, shiftDay } from '@/domain/dates';
import { newEmail, signUp, signUpStaff, startWedding } from '../../dev/seed/accounts';
import { connectApi, connectLocalDatabase } from '../../dev/stack/clients';

export { newEmail };
export { DEMO_PASSWORD as PASSWORD } from '../../dev/seed/logins';

export const API_URL = process.env.EXPO_PUBLIC_SUPABASE_URL;
const anonKey = process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY;

/** The database as its owner, to arrange and inspect what no client could. */
export const sql = connectLocalDatabase(process.env.TEST_DB_URL);

export const visitor = () => connectApi(API_URL, anonKey);
export const daysFromNow = (days) => shiftDay(jamaicaDayOf(Date.now()), days);

export const newUser = () => signUp({ url: API_URL, anonKey });
export const newStaff = () => signUpStaff({ url: API_URL, anonKey }, sql);

export async function newCouple({ date = daysFromNow(100), names = ['Tanya', 'Andre'] } = {}) {
  const user = await newUser();
  await startWedding(user, { partner_names: names, date });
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

/** What `read` gives once `isDone` holds of it, for work that any test's call may be doing. */
export async function eventually(read, isDone) {
  const deadline = performance.now() + 45_000;
  for (;;) {
    const value = await read();
    if (isDone(value)) return value;
    if (performance.now() > deadline) throw new Error(`Stuck at ${JSON.stringify(value)}`);
    await sleep(50);
  }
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
