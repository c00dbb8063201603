import { randomUUID } from 'node:crypto';
import { newCouple, sql } from '../../support/backend';
import { addDevice, sendPushes } from '../../support/pushes';

export async function coupleWithPhone(details) {
  const couple = await newCouple();
  const phone = await addDevice(couple, details);
  return { couple, phone, token: phone.token };
}

/** Stores an event as a trigger would, and sends nothing. */
export async function queue(
  { id },
  { kind = 'chat', target = randomUUID(), body = 'Good morning' } = {},
  db = sql,
) {
  const [{ event }] =
    await db`select private.notify(array[${id}::uuid], ${kind}, ${target}, 'Marlene', ${body}, 'Irie Do', 'New message') as event`;
  return event;
}

export async function tell(account, details) {
  const event = await queue(account, details);
  await sendPushes(account);
  return event;
}

export async function tokensOf({ id }) {
  const [{ push_tokens }] = await sql`select push_tokens from users where id = ${id}`;
  return Object.keys(push_tokens);
}

export const changeSettings = ({ api, id }, settings) =>
  api.from('users').update(settings).eq('id', id).throwOnError();

export async function inboxOf({ api }) {
  return (await api.from('notifications').select().order('position').throwOnError()).data;
}
