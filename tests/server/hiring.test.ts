import { BUDGET_CATEGORIES } from '@/domain/budget';
import { KINDS } from '@/sync/kinds';
import { newCouple, newUser, sql } from '../support/backend';
import { addVendor } from '../support/catalogue';
import { syncedDevice } from '../support/device';

async function hire({ replica }, { id, name }, planned_jmd = 400_000) {
  const [itemId] = await replica.create('budgetItem', [
    { label: name, category: 'venue', planned_jmd, vendor_id: id },
  ]);
  return itemId;
}

const pay = ({ replica }, budget_item_id, amount_jmd) =>
  replica.create('payment', [{ budget_item_id, amount_jmd, paid_on: '2027-01-07' }]);
const wish = ({ replica }, { id, name }, saved = true) =>
  replica.create('wish', [
    { vendor_id: id, saved, added_at: new Date().toISOString(), vendor: { id, name } },
  ]);
const amounts = ({ rows }) =>
  rows('payments')
    .map(({ amount_jmd }) => amount_jmd)
    .sort();

async function syncInTurn(...devices) {
  for (const { replica } of devices) await replica.sync();
}

test("the app and the database have the same categories, every vendor's among them", async () => {
  const [{ budget, vendor }] =
    await sql`select enum_range(null::budget_category)::text[] as budget, enum_range(null::vendor_category)::text[] as vendor`;
  expect(budget).toEqual(BUDGET_CATEGORIES);
  expect(budget).toEqual(expect.arrayContaining(vendor));
});

test('hiring on two offline phones makes one item with all its payments, which go with it', async () => {
  const [couple, vendor] = [await newCouple(), await addVendor()];
  const [hers, his] = [await syncedDevice(couple), await syncedDevice(couple)];
  const [id, doubleTap] = await Promise.all([hire(hers, vendor), hire(hers, vendor)]);
  expect(doubleTap).toBe(id);
  await pay(hers, id, 1);
  const hisId = await hire(his, vendor);
  await pay(his, hisId, 2);
  await syncInTurn(hers, his);
  // From a form that was opened before the merge.
  await pay(his, hisId, 3);
  expect(amounts(his)).toEqual([1, 2, 3]);
  await syncInTurn(his, hers);
  expect(his.rows('budget_items')).toMatchObject([{ id }]);
  expect(amounts(hers)).toEqual([1, 2, 3]);

  const settle = await his.replica.remove('budgetItem', [id]);
  await settle('send');
  expect(amounts(his)).toEqual([]);
  await pay(his, await hire(his, vendor, 5), 4);
  await hers.replica.update('budgetItem', id, { planned_jmd: 99 });
  await pay(hers, id, 9);
  await syncInTurn(his, hers);
  expect(hers.rows('budget_items')).toMatchObject([{ planned_jmd: 5 }]);
  expect(amounts(hers)).toEqual([4]);
  expect(hers.view.refusals).toMatchObject([{ reason: 'budget_item_gone' }]);
});

test('a wishlist needs no wedding, holds a vendor once, and follows their details', async () => {
  const [user, vendor] = [await newUser(), await addVendor()];
  const [first, second] = [await syncedDevice(user), await syncedDevice(user)];
  await wish(first, vendor);
  await wish(second, vendor);
  await syncInTurn(first, second);
  await wish(second, vendor, false);
  await syncInTurn(second, first);
  expect(first.rows('wishlist_items')).toMatchObject([{ saved: false }]);

  await wish(first, vendor);
  await syncInTurn(first);
  await sql`update vendors set price_min_jmd = 7 where id = ${vendor.id}`;
  await syncInTurn(second);
  expect(second.rows('wishlist_items')).toMatchObject([
    { saved: true, listed: true, vendor: { name: vendor.name, price_min_jmd: 7 } },
  ]);
});

test.each([
  ['deleted', (id) => sql`delete from vendors where id = ${id}`],
  [
    'unpublished',
    (id) => sql`update vendors set published = false, name = 'Draft' where id = ${id}`,
  ],
])('a vendor who is %s stays hired and saved, sent or not', async (_, withdraw) => {
  const vendor = await addVendor();
  const [early, late] = [
    await syncedDevice(await newCouple()),
    await syncedDevice(await newCouple()),
  ];
  for (const device of [early, late])
    await Promise.all([hire(device, vendor), wish(device, vendor)]);
  await syncInTurn(early);
  await withdraw(vendor.id);
  await syncInTurn(early, late);
  for (const { rows, view } of [early, late]) {
    expect(view.refusals).toEqual([]);
    expect(rows('budget_items')).toMatchObject([{ label: vendor.name }]);
    expect(rows('wishlist_items')).toMatchObject([
      { listed: false, vendor: { name: vendor.name } },
    ]);
  }
});

test("nobody reads another's budget or wishlist, or pays against their item", async () => {
  const [owner, vendor] = [await syncedDevice(await newCouple()), await addVendor()];
  const theirs = await hire(owner, vendor);
  await Promise.all([pay(owner, theirs, 1), wish(owner, vendor)]);
  await syncInTurn(owner);

  const other = await syncedDevice(await newCouple());
  expect(['budget_items', 'payments', 'wishlist_items'].flatMap(other.rows)).toEqual([]);
  await pay(other, theirs, 2);
  const [own] = await pay(other, await hire(other, vendor), 3);
  await other.replica.update('payment', own, { budget_item_id: theirs });
  await syncInTurn(other, owner);
  expect(other.view.refusals).toMatchObject(Array(2).fill({ reason: 'budget_item_gone' }));
  expect([amounts(owner), amounts(other)]).toEqual([[1], [3]]);
});

test('the server and the device stop at the same limits', async () => {
  const [couple, vendor] = [await newCouple(), await addVendor()];
  const device = await syncedDevice(couple);
  const upTo = (kind) => sql`generate_series(1, ${KINDS[kind].limit.rows}::integer)`;
  const [item] = await sql`insert into budget_items (wedding_id, category, label, planned_jmd)
    select ${couple.wedding.id}, 'other', 'Favours', 1 from ${upTo('budgetItem')} returning id`;
  await sql`insert into payments (wedding_id, budget_item_id, amount_jmd, paid_on)
    select ${couple.wedding.id}, ${item.id}, 1, '2027-01-07' from ${upTo('payment')}`;
  await sql`insert into wishlist_items (user_id, vendor_id, vendor)
    select ${couple.id}, gen_random_uuid(), '{}' from ${upTo('wish')}`;

  const addOneOfEach = () =>
    Promise.allSettled([hire(device, vendor), pay(device, item.id, 1), wish(device, vendor)]);
  const problems = ['too_many_budget_items', 'too_many_budget_payments', 'wishlist_full'];
  await addOneOfEach();
  await syncInTurn(device);
  expect(device.view.refusals.map(({ reason }) => reason)).toEqual(problems);
  expect((await addOneOfEach()).map(({ reason }) => reason.code)).toEqual(problems);
});
