import { API_URL, newCouple, newStaff, newUser, PASSWORD, sql } from '../../tests/support/backend';
import {
  addProduct,
  answerLate,
  cartOf,
  chargeAt,
  lapse,
  lineOf,
  paidOrder,
  payAt,
  steerGateway,
} from '../../tests/support/payments';
import {
  button,
  expect,
  field,
  goOffline,
  goOnline,
  openAs,
  openAsVisitor,
  tab,
  test,
  text,
} from '../support/app';
import { cardPage, fillAddress, payButton, payByCard, reachCheckout } from '../support/shop';

const THANKS = 'Thank you for your order';

test("a visitor's choice waits for sign-in, stays within stock and outlasts a restart", async ({
  page,
}) => {
  const [buyer, product] = await Promise.all([
    newCouple(),
    addProduct({ options: ['S', 'M'], stock: 2 }),
  ]);
  await openAsVisitor(page, `/product/${product.id}`);
  await button(page, 'Add to cart').click();
  await page.getByRole('radio', { name: 'M', exact: true }).click();
  await field(page, 'Email').fill(buyer.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(button(page, 'Cart, 1 item')).toBeVisible();
  await page.getByRole('checkbox', { name: 'S', exact: true }).click();
  await button(page, 'Add to cart').click();
  await expect(button(page, 'All we have is in your cart')).toBeDisabled();

  await page.goto('/cart');
  await expect(button(page, `More: ${product.name} · M`)).toBeDisabled();
  await button(page, `Remove: ${product.name} · S`).click();
  await expect(button(page, `More: ${product.name} · M`)).toBeEnabled();
  await button(page, 'Undo').click();
  await expect(button(page, `Remove: ${product.name} · S`)).toBeVisible();
});

test('a declined card keeps the cart and address, and the next card buys it once', async ({
  page,
}) => {
  const { buyer, product, statuses } = await reachCheckout(page);
  await payButton(page).dblclick();
  await payByCard(page, 'declined');
  await expect(text(page, 'Your card was declined')).toBeVisible();
  expect(await statuses()).toEqual(['failed']);

  await button(page, 'Try another card').click();
  await expect(field(page, 'Street or district')).toHaveValue('12 Hibiscus Drive');
  await payButton(page).click();
  await payByCard(page, 'approved');
  await expect(text(page, THANKS)).toBeVisible();
  expect(await statuses()).toEqual(['paid']);
  expect(await sql`select stock from products where id = ${product.id}`).toEqual([{ stock: 3 }]);
  await button(page, 'Keep shopping').click();
  await expect(button(page, 'Cart')).toBeVisible();

  await page.goto('/orders');
  await expect(button(page, /^Order #.*Paid.*2 items/)).toBeVisible();
  await page.goto('/profile');
  await button(page, 'Sign out').click();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`Hibiscus|${product.id}|${buyer.id}`));
});

test('an order begun on another device can be tried with a second card', async ({ page }) => {
  const [buyer, product] = await Promise.all([newCouple(), addProduct()]);
  const elsewhere = cartOf(buyer, [lineOf(product)]);
  await elsewhere.reserve();
  await openAs(page, buyer, `/order/${elsewhere.id}`);
  await button(page, 'Finish paying').click();
  await button(page, 'Continue to the card page').click();
  await payByCard(page, 'declined');
  await button(page, 'Try another card').click();
  await payButton(page).click();
  await payByCard(page, 'approved');
  await expect(text(page, THANKS)).toBeVisible();
  expect((await elsewhere.order()).status).toBe('paid');
});

test("a tab that is slow to load doesn't show another's products", async ({ page }) => {
  await openAsVisitor(page, '/shop');
  const robe = button(page, /^Hibiscus satin robe/);
  await expect(robe).toBeVisible();
  await page.route(`${API_URL}/rest/v1/shop_products*`, () => undefined);
  await tab(page, 'Dresses').click();
  await expect(tab(page, 'Dresses')).toHaveAttribute('aria-selected', 'true');
  expect(await robe.count()).toBe(0);
});

test('a changed price and stock are told before any card page opens', async ({ page }) => {
  const { product, statuses } = await reachCheckout(page);
  await sql`update products set price_jmd = 5000, stock = 1 where id = ${product.id}`;
  await payButton(page).click();
  await expect(page.getByRole('dialog')).toContainText(
    `${product.name} is now J$5,000. It was J$4,500.`,
  );
  await expect(page.getByRole('dialog')).toContainText('has only 1 left');
  await button(page, 'Review my order').click();
  expect(await statuses()).toEqual([]);

  const shown = Number((await payButton(page).innerText()).replace(/\D/g, ''));
  await payButton(page).click();
  expect((await chargeAt(await cardPage(page))).amountJmd).toBe(shown);
});

test('a card page that is left can be taken up again, or given up with the cart kept', async ({
  page,
}) => {
  const { product, statuses } = await reachCheckout(page);
  await payButton(page).click();
  const url = await cardPage(page);
  await page.goBack();
  await button(page, 'Continue to the card page').click();
  expect(await cardPage(page)).toBe(url);

  await page.goto(`${(await chargeAt(url)).returnUrl}?status=approved`);
  await expect(text(page, "You haven't paid yet")).toBeVisible();
  await button(page, 'Back to cart').click();
  await expect(text(page, product.name)).toBeVisible();
  expect(await statuses()).toEqual(['failed']);

  await button(page, 'Go to checkout').click();
  await payButton(page).click();
  await page.getByRole('link', { name: 'Cancel and go back' }).click();
  await expect(text(page, "The payment wasn't finished")).toBeVisible();
});

test('a late answer is waited for through a reload and a lost connection', async ({ page }) => {
  const { statuses } = await reachCheckout(page);
  await payButton(page).click();
  await steerGateway(await cardPage(page), { holdsLateAnswer: true });
  const url = await payByCard(page, 'late');
  await expect(text(page, 'Waiting for your bank')).toBeVisible();
  await goOffline(page);
  await page.reload();
  await expect(text(page, "We can't check your payment yet")).toBeVisible();
  await goOnline(page);
  await expect(text(page, 'Waiting for your bank')).toBeVisible();
  await answerLate(url);
  await expect(text(page, THANKS)).toBeVisible();
  expect(await statuses()).toEqual(['paid']);
});

test('an order paid for with the app closed empties the cart', async ({ page }) => {
  const { statuses } = await reachCheckout(page);
  await payButton(page).click();
  await payAt(await cardPage(page));
  await page.goto('/cart');
  await expect(text(page, 'Your cart is empty')).toBeVisible();
  expect(await statuses()).toEqual(['paid']);
});

test('a second tab cannot pay again for a cart that the first has paid for', async ({
  page,
  context,
}) => {
  const { statuses } = await reachCheckout(page);
  const other = await context.newPage();
  await other.goto('/checkout');
  await fillAddress(other);
  await payButton(other).click();
  await payByCard(other, 'approved');
  await expect(text(other, THANKS)).toBeVisible();
  await payButton(page).click();
  await expect(text(page, 'Your cart is empty')).toBeVisible();
  expect(await statuses()).toEqual(['paid']);
});

test('checkout refuses offline or with no processor, and keeps what was typed', async ({
  page,
}) => {
  const { statuses } = await reachCheckout(page);
  await goOffline(page);
  await payButton(page).click();
  await expect(text(page, "You're offline. Connect and try again.")).toBeVisible();
  await goOnline(page);
  await expect(text(page, "You're offline")).toBeHidden();

  await page.route(`${API_URL}/functions/v1/reserve-stock`, (route) =>
    route.fulfill({ status: 422, json: { error: 'payments_not_set_up' } }),
  );
  await payButton(page).click();
  await expect(text(page, /payments are not set up/)).toBeVisible();
  await expect(field(page, 'Town')).toHaveValue('Ocho Rios');
  expect(await statuses()).toEqual([]);
});

test('staff ship one order and cancel another, which is refunded', async ({ page }) => {
  const [buyer, staff] = await Promise.all([newUser(), newStaff()]);
  const [first, second] = [await paidOrder(buyer), await paidOrder(buyer)];
  await sql`update orders set created_at = '2020-01-01' where id = ${first.id}`;
  const row = ({ number }) => button(page, new RegExp(`^Order #${number}`));
  await openAs(page, staff, '/staff/orders');
  await row(first).click();
  await button(page, 'Mark shipped').click();
  await button(page, "Yes, it's shipped").click();
  await expect(text(page, 'Shipped')).toBeVisible();
  await button(page, 'Back').click();
  await expect(tab(page, 'To ship')).toBeVisible();
  await expect(row(first)).toBeHidden();

  await page.goto(`/order/${second.id}`);
  await button(page, 'Cancel order').click();
  await field(page, 'Reason').fill('The last one was damaged');
  await button(page, /^Cancel and refund/).click();
  await expect(text(page, /The last one was damaged/).first()).toBeVisible();
  await expect(text(page, 'Refunded')).toBeVisible();
  expect((await chargeAt(second.payment_ref)).refunded).toBe(true);
});

test('an order that sold out and was refunded stays as it was after the next purchase', async ({
  page,
}) => {
  const { buyer, product } = await reachCheckout(page);
  const orders = () =>
    sql`select id, status, lines -> 0 ->> 'productId' as product from orders where user_id = ${buyer.id} order by number`;
  await payButton(page).click();
  await cardPage(page);
  const [refunded] = await orders();
  await lapse(refunded);
  await sql`update products set stock = 0 where id = ${product.id}`;
  await payByCard(page, 'approved');
  await expect(text(page, "We're refunding your payment")).toBeVisible();

  const other = await addProduct();
  await page.goto(`/product/${other.id}`);
  await button(page, 'Add to cart').click();
  await button(page, /^Cart, 3 items/).click();
  await expect(text(page, /sold out/)).toBeVisible();
  await button(page, 'Go to checkout').click();
  await payButton(page).click();
  await payByCard(page, 'approved');
  await expect(text(page, THANKS)).toBeVisible();
  expect(await orders()).toMatchObject([
    { status: 'failed', product: product.id },
    { status: 'paid', product: other.id },
  ]);
  await page.goto(`/order/${refunded.id}`);
  await expect(text(page, /^This order couldn't be filled/)).toBeVisible();
});
