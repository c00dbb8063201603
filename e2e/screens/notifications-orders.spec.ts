import { newStaff, newUser, sql } from '../../tests/support/backend';
import { addListing } from '../../tests/support/catalogue';
import { addProduct, CARDS, cartOf, lineOf, paidOrder } from '../../tests/support/payments';
import { button, expect, field, openAs, test, text } from '../support/app';
import { photograph } from '../support/photograph';

test('orders and listings in the inbox, and their switch', async ({ page }) => {
  const [account, staff] = await Promise.all([newUser(), newStaff()]);
  const order = await paidOrder(account);
  await staff.api.rpc('ship_order', { target: order.id });
  const listing = await addListing(account, { status: 'pendingReview', title: 'Ivory lace gown' });
  await sql`update dress_listings set status = 'live' where id = ${listing.id}`;

  await openAs(page, account, '/notifications');
  await expect(text(page, 'Your dress is live')).toBeVisible();
  await photograph(page, 'notifications-orders');
  await text(page, 'Your order is on its way').click();
  await expect(text(page, order.lines[0].name)).toBeVisible();

  await page.goto('/notifications/settings');
  await page.getByRole('switch', { name: 'Orders and listings' }).click();
  await expect
    .poll(async () => (await sql`select notify_order from users where id = ${account.id}`)[0])
    .toEqual({ notify_order: false });
});

test("the test gateway's page takes only its own cards", async ({ browser }) => {
  const cart = cartOf(await newUser(), [lineOf(await addProduct())]);
  await cart.reserve();
  const { url } = await cart.start(process.env.EXPO_PUBLIC_SITE_URL);
  // Apart from the app's window, where a refused card would count as an error.
  const context = await browser.newContext();
  const page = await context.newPage();
  await page.goto(url);
  await field(page, 'Card number').fill('1234');
  await button(page, /^Pay/).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await photograph(page, 'test-gateway');

  await button(page, new RegExp(CARDS.approved)).click();
  await page.waitForURL(`${process.env.EXPO_PUBLIC_SITE_URL}/**`);
  expect(await cart.check()).toEqual({ state: 'paid' });
  await context.close();
});
