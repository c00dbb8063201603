import { randomUUID } from 'node:crypto';
import { newCouple, sql, visitor } from '../support/backend';
import { addVendor } from '../support/catalogue';
import { addReviews, hire, review } from '../support/directory';

const nobody = { api: visitor() };
const refusal = async (call) => (await call).error?.message;
const tallyOf = async ({ id }) =>
  (await sql`select avg_rating, review_count from vendors where id = ${id}`.values())[0];
const listed = async ({ id }, args = {}) =>
  (await nobody.api.rpc('vendor_reviews', { vendor: id, take: 10, ...args }).throwOnError()).data;

async function hiredBy(count) {
  const vendor = await addVendor();
  const couples = await Promise.all(Array.from({ length: count }, () => newCouple()));
  for (const couple of couples) await hire(couple, vendor);
  return [vendor, ...couples];
}

test('only a couple in good standing who hired a listed vendor can review it', async () => {
  const [vendor, couple] = await hiredBy(1);
  const [, stranger] = await hiredBy(1);
  expect(await refusal(review(stranger, vendor, 1))).toBe('review_needs_hire');
  expect(await refusal(review(nobody, vendor, 1))).toMatch('permission denied');
  const row = { vendor_id: vendor.id, user_id: stranger.id, rating: 1, text: 'Never met them.' };
  expect(await refusal(stranger.api.from('reviews').insert(row))).toMatch('permission denied');
  for (const [rating, text] of [
    [0],
    [6],
    [5, 'Too short'],
    [5, ' '.repeat(20)],
    [5, 'a'.repeat(1001)],
  ])
    expect(await refusal(review(couple, vendor, rating, text))).toMatch('check constraint');
  expect(await refusal(review(couple, vendor, 5))).toBeUndefined();

  await sql`update vendors set published = false where id = ${vendor.id}`;
  expect(await listed(vendor)).toEqual([]);
  expect(await refusal(review(couple, vendor, 4))).toBe('review_vendor_gone');
  await sql`update users set suspended = true where id = ${couple.id}`;
  expect(await refusal(review(couple, vendor, 4))).toBe('account_suspended');
});

test('the average follows reviews made at once, edits, hiding, withdrawal and account deletion', async () => {
  const [vendor, first, second, third] = await hiredBy(3);
  await Promise.all([
    review(first, vendor, 5),
    review(second, vendor, 4),
    review(third, vendor, 3),
  ]);
  expect(await tallyOf(vendor)).toEqual([4, 3]);
  await review(first, vendor, 2);
  expect(await tallyOf(vendor)).toEqual([3, 3]);

  await sql`update reviews set hidden = true where user_id = ${first.id}`;
  await first.api.from('reviews').delete().eq('vendor_id', vendor.id);
  await review(first, vendor, 1);
  expect(await tallyOf(vendor)).toEqual([3.5, 2]);
  expect(await listed(vendor)).toHaveLength(2);

  await second.api.from('reviews').delete().eq('vendor_id', vendor.id);
  expect(await tallyOf(vendor)).toEqual([3, 1]);
  await sql`delete from auth.users where id = ${third.id}`;
  expect(await tallyOf(vendor)).toEqual([0, 0]);
});

test('a couple who saved and reviewed a vendor can delete their account', async () => {
  const [vendor, couple] = await hiredBy(1);
  await sql`insert into wishlist_items (user_id, vendor_id, vendor) values (${couple.id}, ${vendor.id}, '{}')`;
  await review(couple, vendor, 5).throwOnError();
  await sql`delete from auth.users where id = ${couple.id}`;
  expect(await tallyOf(vendor)).toEqual([0, 0]);
});

test('others see a display name and no account, and a report keeps its own copy', async () => {
  const [vendor, author, reader] = await hiredBy(2);
  await review(author, vendor, 2, 'Two hours late.');
  const [shown] = await listed(vendor);
  expect(shown).toMatchObject({ author_name: 'Tanya & Andre', mine: false, rating: 2 });
  expect(JSON.stringify(shown)).not.toMatch(new RegExp(`${author.id}|@`));
  expect((await reader.api.from('reviews').select()).data).toEqual([]);

  const id = randomUUID();
  await reader.api
    .rpc('file_report', { id, kind: 'review', target: shown.id, reason: 'abuse' })
    .throwOnError();
  await review(author, vendor, 5);
  const [{ evidence }] = await sql`select evidence from reports where id = ${id}`;
  expect(evidence).toMatchObject({ vendorName: vendor.name, text: 'Two hours late.' });
});

test('paging reaches each review once', async () => {
  const vendor = await addVendor();
  await addReviews(vendor, 15);
  const first = await listed(vendor);
  const rest = await listed(vendor, { after_time: first[9].created_at, after_id: first[9].id });
  expect([rest.length, new Set([...first, ...rest].map(({ text }) => text)).size]).toEqual([5, 15]);
  await sql`delete from vendors where id = ${vendor.id}`;
});
