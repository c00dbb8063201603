import { randomUUID } from 'node:crypto';
import { newCouple, newUser, sql } from './backend';
import { addListing } from './catalogue';

/** Gives the API's answer, so that a test can read a refusal. */
export const trySending = ({ api }, thread, text, extra = {}) =>
  api.rpc('send_message', { id: randomUUID(), thread, text, ...extra });

export const refusalOf = async (request) => (await request).error?.message;

export const say = (...message) => trySending(...message).throwOnError();

export const textsIn = async (thread) =>
  (await sql`select text from messages where thread_id = ${thread} order by number`).map(
    ({ text }) => text,
  );

/** Tanya and Andre, about to ask Keisha about her dress. */
export async function newDressThread(columns = {}) {
  const [buyer, seller] = await Promise.all([newCouple(), newUser()]);
  await sql`update users set display_name = 'Keisha' where id = ${seller.id}`;
  const listing = await addListing(seller, columns);
  const { data: thread } = await buyer.api
    .rpc('open_dress_thread', { listing: listing.id })
    .throwOnError();
  return { buyer, seller, listing, thread };
}

/** "Note 1" to "Note <count>", an hour apart and ending an hour ago. */
export function addHistory(thread, sender, count) {
  return sql`insert into messages (thread_id, sender_id, text, sent_at)
    select ${thread}, ${sender.id}, 'Note ' || n, now() - (${count} + 1 - n) * interval '1 hour'
    from generate_series(1, ${count}::integer) n`;
}
