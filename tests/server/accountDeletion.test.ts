import { thumbnailPath } from '@/domain/photos';
import { addGuest, invoke, newCouple, newStaff, newUser, sql } from '../support/backend';
import { addListing, addPhoto, addVendor, upload } from '../support/catalogue';
import { newDressThread, say } from '../support/chat';
import { ADDRESS, paidOrder } from '../support/payments';

const deleteAccount = (account) => invoke('delete-account', {}, account);
const canDownload = async ({ api }, bucket, path) =>
  !(await api.storage.from(bucket).download(path)).error;

/** Searches every table, so one added later is covered too. */
async function tablesMentioning(...traces) {
  const tables = await sql`select schemaname || '.' || tablename as name from pg_tables
    where schemaname in ('public', 'private', 'storage') or tablename = 'users'`;
  const found = [];
  for (const { name } of tables) {
    const rows =
      await sql`select from ${sql(name)} whole where whole::text ~ ${traces.join('|')} limit 1`;
    if (rows.length > 0) found.push(name);
  }
  return found;
}

test('deleting an account leaves no trace of it, and keeps what belongs to others', async () => {
  const [{ buyer: couple, seller, listing: theirs, thread }, staff, vendor] = await Promise.all([
    newDressThread(),
    newStaff(),
    addVendor(),
  ]);
  const wedding_id = couple.wedding.id;
  const guest = await addGuest(couple);
  await invoke('rsvp-submit', { ...guest.link, attending: true, partyCount: 1 });
  await say(couple, thread, 'Is it still for sale?');
  await say(seller, thread, 'It is.');
  const [item] =
    await sql`insert into budget_items ${sql({ wedding_id, category: 'venue', label: 'Lawn', planned_jmd: 9000, vendor_id: vendor.id })} returning id`;
  await sql`insert into payments ${sql({ wedding_id, budget_item_id: item.id, amount_jmd: 500, paid_on: '2027-01-01' })}`;
  await sql`insert into wishlist_items (user_id, vendor_id, vendor) values (${couple.id}, ${vendor.id}, '{}')`;
  for (const [{ id }, rating] of [
    [couple, 1],
    [seller, 5],
  ])
    await sql`insert into reviews ${sql({ vendor_id: vendor.id, user_id: id, rating, text: 'We were married here.' })}`;
  const listing = await addListing(couple);
  const [shipped, unshipped] = [await paidOrder(couple), await paidOrder(couple)];
  await staff.api.rpc('ship_order', { target: shipped.id }).throwOnError();
  const traces = [couple.id, couple.email, wedding_id];
  expect(await tablesMentioning(...traces)).toEqual(
    expect.arrayContaining(['public.payments', 'public.notifications', 'storage.objects']),
  );

  expect(await deleteAccount(couple)).toEqual({ status: 200, body: { deleted: true } });

  // The removed listing still holds the paths that its photos had.
  expect(await tablesMentioning(...traces)).toEqual(['public.dress_listings']);
  expect(await tablesMentioning(thread)).toEqual(['private.ended_threads']);
  const rowOf = async (table, { id }) =>
    (await sql`select * from ${sql(table)} where id = ${id}`)[0];
  expect(await rowOf('vendors', vendor)).toMatchObject({ avg_rating: 5, review_count: 1 });
  expect(await rowOf('dress_listings', listing)).toMatchObject({
    status: 'removed',
    seller_id: null,
    description: '',
  });
  expect(await rowOf('orders', shipped)).toMatchObject({ status: 'shipped', address: null });
  expect(await rowOf('orders', unshipped)).toMatchObject({ status: 'paid', address: ADDRESS });
  await staff.api.rpc('ship_order', { target: unshipped.id }).throwOnError();
  expect(await rowOf('orders', unshipped)).toMatchObject({ address: null });
  expect(await canDownload(staff, 'dresses', thumbnailPath(listing.photo_urls[0]))).toBe(false);
  expect(await canDownload(staff, 'dresses', theirs.photo_urls[0])).toBe(true);
  expect((await invoke('rsvp-get', guest.link)).status).toBe(404);
});

test('a deleted account can neither repeat the deletion to any effect nor store anything', async () => {
  const couple = await newCouple();
  await Promise.all(Array.from({ length: 51 }, () => addPhoto(couple, 'dresses')));
  const answers = await Promise.all([deleteAccount(couple), deleteAccount(couple)]);
  expect(
    answers
      .map(({ status }) => status)
      .sort()
      .join(),
  ).toMatch(/^200,(200|401)$/);
  expect(await deleteAccount(couple)).toMatchObject({ body: { error: 'signed_out' } });
  await upload(couple, 'dresses', `${couple.id}/late.webp`);
  expect(await tablesMentioning(couple.id)).toEqual([]);
});

test("a staff member's catalogue photos outlast their account", async () => {
  const [leaver, colleague] = await Promise.all([newStaff(), newStaff()]);
  const photo = await addPhoto(leaver, 'catalogue');
  expect((await deleteAccount(leaver)).status).toBe(200);
  expect(await canDownload(colleague, 'catalogue', photo)).toBe(true);
});

test("nobody deletes another's account", async () => {
  const [user, other] = await Promise.all([newUser(), newUser()]);
  const meant = { account: other.id };
  expect((await invoke('delete-account', meant)).status).toBe(401);
  expect((await invoke('delete-account', meant, user)).status).toBe(401);
  await user.api.rpc('delete_account', meant);
  expect(await sql`select from users where id in (${user.id}, ${other.id})`).toHaveLength(2);
});
