import { invoke, newStaff, newUser, sql } from '../../support/backend';
import { addListing } from '../../support/catalogue';
import { feeOf, paidOrder, payAt } from '../../support/payments';
import { addDevice, deliveriesTo, pushesTo, sendPushes } from '../../support/pushes';
import { changeSettings, inboxOf, tell } from '../notifications/support';
import { shopper } from './support';

// Staff also hear of other tests' orders.
const heardOf = async ({ api }, { id }) =>
  (
    await api
      .from('notifications')
      .select('kind, title, body, read_at')
      .eq('target_id', id)
      .order('position')
  ).data;

test('staff hear of a paid order until it is dealt with, and its buyer hears how', async () => {
  const [buyer, staff] = await Promise.all([newUser(), newStaff()]);
  const { token } = await addDevice(buyer);
  const [sent, cancelled] = [await paidOrder(buyer), await paidOrder(buyer)];
  expect(await heardOf(staff, sent)).toEqual([
    { kind: 'sale', title: `New order #${sent.number}`, body: 'J$4,500 · St Ann', read_at: null },
  ]);

  await staff.api.rpc('ship_order', { target: sent.id });
  await staff.api.rpc('ship_order', { target: sent.id });
  // Pushes about two orders may overtake each other.
  await sendPushes(staff);
  await deliveriesTo(token);
  await staff.api.rpc('cancel_order', { target: cancelled.id, reason: 'The last one was torn.' });
  await invoke('release-stock', {}, staff);
  expect(await pushesTo(token)).toMatchObject([
    {
      title: 'Your order is on its way',
      channelId: 'order',
      data: { kind: 'order', targetId: sent.id },
    },
    {
      title: `Order #${cancelled.number} was cancelled`,
      body: 'J$4,500 is going back to your card. The last one was torn.',
    },
  ]);
  expect(await heardOf(staff, sent)).toMatchObject([{ read_at: expect.any(String) }]);
});

test('staff hear of each listing to review, and its seller hears the verdict', async () => {
  const [seller, staff] = await Promise.all([newUser(), newStaff()]);
  const { token } = await addDevice(seller);
  const listing = await addListing(seller, { status: 'awaitingFee', title: 'Lace gown' });
  const fee = feeOf(seller, listing);
  await payAt((await fee.start()).url);
  await fee.check();

  const move = (status, reason = null) =>
    sql`update dress_listings set status = ${status}, rejection_reason = ${reason} where id = ${listing.id}`;
  await move('rejected', 'The photos are too dark.');
  await move('pendingReview');
  expect(await heardOf(staff, listing)).toMatchObject([
    { read_at: expect.any(String) },
    { kind: 'moderation', title: 'To review: Lace gown', read_at: null },
  ]);
  await move('live');
  await move('sold');
  await sendPushes(staff);
  expect(await pushesTo(token)).toMatchObject([
    { title: 'Your listing needs a change', body: 'Lace gown · The photos are too dark.' },
    { title: 'Your dress is live', data: { kind: 'listing', targetId: listing.id } },
  ]);
});

test('a payer is told once when an approval is refunded', async () => {
  const { buyer, cart, product } = await shopper();
  const url = await cart.open();
  await sql`update products set stock = 1 where id = ${product.id}`;
  await payAt(url);
  await Promise.all([cart.check(), cart.check()]);
  expect(await inboxOf(buyer)).toMatchObject([
    {
      kind: 'order',
      title: 'J$9,000 is going back to your card',
      body: expect.stringContaining('sold out'),
    },
  ]);
});

test('one switch stops all four kinds, and no other', async () => {
  const user = await newUser();
  const { token } = await addDevice(user);
  await changeSettings(user, { notify_order: false });
  for (const kind of ['order', 'listing', 'sale', 'moderation', 'chat']) await tell(user, { kind });
  expect((await deliveriesTo(token)).map(({ reason }) => reason)).toEqual([
    ...Array(4).fill('kind_switched_off'),
    null,
  ]);
});
