import { randomUUID } from 'node:crypto';
import { sql } from './backend';

export const newTitle = () => `Lace gown ${randomUUID().slice(0, 8)}`;

export const storedListing = async ({ id }) =>
  (await sql`select * from dress_listings where id = ${id}`)[0];

export async function filesOf({ id }) {
  const files =
    await sql`select name from storage.objects where bucket_id = 'dresses' and starts_with(name, ${id})`;
  return files.map(({ name }) => name);
}

/** As if the seller had already uploaded that many photos, each with its thumbnail. */
export async function storePhotos({ id }, count) {
  await sql`insert into storage.objects (bucket_id, name)
    select 'dresses', ${id} || '/' || number || '.webp' from generate_series(1, ${2 * count}::integer) number`;
}

/** Each of these gives the answer, or else the code of the refusal. */
export async function call({ api }, name, parameters) {
  const { data, error } = await api.rpc(name, parameters);
  return error ? error.message : data || 'done';
}

export const save = (seller, listing, edits = {}) =>
  call(seller, 'save_listing', { target: listing.id, details: { ...listing, ...edits } });

export const review = (staff, { id, version }, reason) =>
  call(staff, 'review_listing', { target: id, seen_version: version, reason });
