import { randomUUID } from 'node:crypto';
import { thumbnailPath } from '@/domain/photos';
import { newStaff, newUser, sql } from '../support/backend';
import { addListing, addPhoto, addVendor } from '../support/catalogue';

async function entries({ api }, args) {
  const query = api.rpc('catalogue_entries', { kind: 'vendors', take: 7, ...args });
  return (await query.throwOnError()).data;
}

async function unused({ api }, bucket, released) {
  return (await api.rpc('unused_photo_files', { bucket, released }).throwOnError()).data.sort();
}

const filesOf = (path) => [path, thumbnailPath(path)].sort();

test("paging a staff list reaches each record once, and nobody else's call is answered", async () => {
  const [staff, user] = await Promise.all([newStaff(), newUser()]);
  const typed = randomUUID();
  const added = await sql`insert into vendors (name, category, parish, created_at)
    select ${typed} || ' ' || n % 4, 'cake', 'St Ann', now() - n % 3 * interval '1 day'
    from generate_series(1, 30) n returning id`;
  const seen = [];
  for (let page; page?.length !== 0; seen.push(...page))
    page = await entries(staff, { typed, after: seen.at(-1) });
  expect(seen.map(({ id }) => id).sort()).toEqual(added.map(({ id }) => id).sort());
  expect(seen.at(-1).total).toBe(30);
  expect(await entries(staff, { typed, is_published: true })).toEqual([]);
  await expect(entries(user, {})).rejects.toThrow('not_allowed');
});

test('what staff type in a search stays text', async () => {
  const staff = await newStaff();
  const mark = randomUUID();
  const odd = await addVendor({ name: `100% Décor, "Joy" (${mark})`, published: false });
  await addVendor({ name: `Plain ${mark}`, published: false });
  for (const words of ['%', 'decor,', '"joy" ('])
    expect(await entries(staff, { typed: `${words} ${mark}` })).toMatchObject([{ id: odd.id }]);
  for (const words of ['_', '\\'])
    expect(await entries(staff, { typed: `${mark} ${words}` })).toEqual([]);
});

test('a catalogue photo is kept while any row shows it', async () => {
  const [staff, user] = await Promise.all([newStaff(), newUser()]);
  const paths = await Promise.all(Array.from({ length: 6 }, () => addPhoto(staff, 'catalogue')));
  const [free, vendor, wedding, product, cover, inBody] = paths;
  await addVendor({ photo_urls: [vendor], published: false });
  await sql`insert into real_weddings ${sql({ title: 'Ours', parish: 'St Ann', date: '2026-01-03', photo_urls: [wedding] })}`;
  await sql`insert into products ${sql({ name: 'Fan', category: 'favours', price_jmd: 500, photo_urls: [product] })}`;
  await sql`insert into posts ${sql({ title: 'Rain', topic: 'planning', cover_url: cover, body: `![Tent](${inBody})` })}`;
  expect(await unused(staff, 'catalogue', paths)).toEqual(filesOf(free));
  expect(await unused(user, 'catalogue', paths)).toEqual([]);
});

test("a seller's forgotten uploads are found after a week, and only by that seller", async () => {
  const [seller, other] = await Promise.all([newUser(), newUser()]);
  const listing = await addListing(seller, { status: 'awaitingFee' });
  const forgotten = await addPhoto(seller, 'dresses');
  await sql`update storage.objects set created_at = now() - interval '8 days'
    where starts_with(name, ${seller.id})`;
  const inOpenForm = await addPhoto(seller, 'dresses');
  expect(await unused(seller, 'dresses', listing.photo_urls)).toEqual(filesOf(forgotten));
  expect(await unused(other, 'dresses', [forgotten, inOpenForm])).toEqual([]);
});
