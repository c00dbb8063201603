import { randomUUID } from 'node:crypto';
import { sql } from './backend';

/** A word that no other test's vendors hold. */
export const newMark = () => `m${randomUUID().replaceAll('-', '').slice(0, 9)}0`;

export async function hire({ wedding }, { id, name, category }) {
  await sql`insert into budget_items ${sql({ wedding_id: wedding.id, vendor_id: id, label: name, category, planned_jmd: 1000 })}`;
}

export function review({ api }, { id }, rating, text = 'Kind from the first call.') {
  return api.rpc('save_review', { vendor: id, rating, text });
}

/** Five-star reviews, numbered from 1 and all written at the same moment. */
export async function addReviews(vendor, count) {
  const ids = Array.from({ length: count }, () => randomUUID());
  await sql`insert into auth.users (id, email) select id, id || '@example.com' from unnest(${ids}::uuid[]) id`;
  await sql`insert into reviews (vendor_id, user_id, rating, text)
    select ${vendor.id}, id, 5, 'Review number ' || number from unnest(${ids}::uuid[]) with ordinality author (id, number)`;
}
