import { POST_TOPICS } from '@/domain/posts';
import { Constants } from '@/types/database';
import { daysFromNow, newStaff, newUser, sql, visitor } from '../support/backend';
import { addVendor } from '../support/catalogue';
import { addDeal, addPost, addRealWedding } from '../support/content';

const rowsOf = async (query) => (await query.throwOnError()).data;
const idsOf = async (query) => (await rowsOf(query)).map(({ id }) => id);

test('a deal is invisible when unpublished, outside its dates, or its vendor is unpublished', async () => {
  const [vendor, user, staff] = await Promise.all([addVendor(), newUser(), newStaff()]);
  const running = await addDeal(vendor);
  await addDeal(vendor, { published: false });
  await addDeal(vendor, { ends_at: daysFromNow(-1) });
  await addDeal(vendor, { starts_at: daysFromNow(2) });
  const inTable = (api) => idsOf(api.from('deals').select().eq('vendor_id', vendor.id));
  const listed = (api) => idsOf(api.rpc('running_deals', { take: 10, vendor: vendor.id }));

  for (const api of [visitor(), user.api]) expect(await inTable(api)).toEqual([running.id]);
  for (const api of [visitor(), staff.api]) expect(await listed(api)).toEqual([running.id]);

  await sql`update vendors set published = false where id = ${vendor.id}`;
  expect(await inTable(user.api)).toEqual([]);
  expect(await listed(staff.api)).toEqual([]);
  expect(await inTable(staff.api)).toHaveLength(4);
});

test('a real wedding shows once published, crediting only published vendors, in order', async () => {
  const [first, second, hidden, deleted] = await Promise.all([
    addVendor(),
    addVendor(),
    addVendor({ published: false }),
    addVendor(),
  ]);
  const vendor_ids = [first.id, hidden.id, deleted.id, second.id];
  const shown = await addRealWedding({ vendor_ids });
  const draft = await addRealWedding({ vendor_ids, published: false });
  await sql`delete from vendors where id = ${deleted.id}`;
  const ask = (filter) => rowsOf(visitor().rpc('published_weddings', { take: 10, ...filter }));

  expect(await ask({ vendor: second.id })).toMatchObject([
    { id: shown.id, vendor_ids: [first.id, second.id] },
  ]);
  expect(await ask({ wedding: draft.id })).toEqual([]);
  expect(await ask({ vendor: hidden.id })).toEqual([]);
  for (const api of [visitor(), (await newUser()).api])
    expect(await rowsOf(api.from('real_weddings').select())).toEqual([]);
});

test('a post is invisible until published, and keeps the date that it first was', async () => {
  const staff = await newStaff();
  const [id] = await idsOf(
    staff.api.from('posts').insert({ title: 'Veils', topic: 'trends' }).select(),
  );
  const publish = (published) => rowsOf(staff.api.from('posts').update({ published }).eq('id', id));
  const read = () => rowsOf(visitor().from('posts').select('published_at').eq('id', id));
  expect(await read()).toEqual([]);

  await publish(true);
  const dated = await read();
  expect(dated).toEqual([{ published_at: expect.any(String) }]);
  await publish(false);
  await publish(true);
  expect(await read()).toEqual(dated);
  await publish(false);
  expect(await read()).toEqual([]);
});

test('only staff write content', async () => {
  const [vendor, user] = await Promise.all([addVendor(), newUser()]);
  const rows = {
    deals: await addDeal(vendor),
    real_weddings: await addRealWedding(),
    posts: await addPost(),
  };
  for (const [table, { id, ...row }] of Object.entries(rows)) {
    const columns = { ...row, published_at: undefined };
    expect((await user.api.from(table).insert(columns)).error.code).toBe('42501');
    await user.api.from(table).update({ title: 'Changed' }).eq('id', id);
    await user.api.from(table).delete().eq('id', id);
    expect([...(await sql`select title from ${sql(table)} where id = ${id}`)]).toEqual([
      { title: columns.title },
    ]);
  }
});

test('the app offers every topic that the database has', () => {
  expect(POST_TOPICS).toEqual(Constants.public.Enums.post_topic);
});
