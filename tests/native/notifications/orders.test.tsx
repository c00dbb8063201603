import { newStaff, newUser, sql } from '../../support/backend';
import { addListing } from '../../support/catalogue';
import { paidOrder } from '../../support/payments';
import { pushesTo, sendPushes } from '../../support/pushes';
import { heading, openRegistered, receive, setForeground, tap, token } from './support';

async function moveListing(seller, from, to) {
  const { id } = await addListing(seller, { status: from, photo_urls: [`${seller.id}/gown.webp`] });
  await sql`update dress_listings set status = ${to} where id = ${id}`;
}

async function shipOrder(buyer) {
  const [{ id }, staff] = await Promise.all([paidOrder(buyer), newStaff()]);
  await staff.api.rpc('ship_order', { target: id });
}

test.each([
  ['order', /^Order/, newUser, shipOrder],
  ['listing', 'My listings', newUser, (seller) => moveListing(seller, 'pendingReview', 'live')],
  ['sale', 'Shop orders', newStaff, () => newUser().then(paidOrder)],
  [
    'moderation',
    'Listings to review',
    newStaff,
    async () => moveListing(await newUser(), 'awaitingFee', 'pendingReview'),
  ],
])('a tap on a push of kind %s opens %s', async (kind, title, newAccount, happen) => {
  const account = await newAccount();
  await openRegistered(account);
  await setForeground(false);
  await happen(account);
  await sendPushes(account);

  // Staff also hear of other tests' events.
  const push = (await pushesTo(token())).findLast(({ data }) => data.kind === kind);
  await tap(await receive(push));
  expect(await heading(title)).toBeTruthy();
});
