import { API_URL, newCouple, newStaff, newUser, sql } from '../../tests/support/backend';
import {
  addProduct,
  answerLate,
  cartOf,
  lapse,
  lineOf,
  paidOrder,
  payAt,
  steerGateway,
} from '../../tests/support/payments';
import { button, expect, openAs, tab, test, text } from '../support/app';
import { photograph } from '../support/photograph';
import { cardPage, fillAddress, payButton, payByCard } from '../support/shop';

test('from the shop to checkout', async ({ page }) => {
  await openAs(page, await newCouple(), '/shop');
  await expect(button(page, /^Hibiscus satin robe/)).toBeVisible();
  await photograph(page, 'shop');
  await button(page, /^Hibiscus satin robe/).click();
  await page.getByRole('checkbox', { name: 'M', exact: true }).click();
  await photograph(page, 'shop-product');
  await button(page, 'Add to cart').click();
  await button(page, 'Back').click();
  await tab(page, 'Favours and souvenirs').click();
  await expect(button(page, /^Hibiscus satin robe/)).toBeHidden();
  await button(page, /^Folding fans/).click();
  await button(page, 'More: Quantity').click();
  await button(page, 'Add to cart').click();
  await button(page, 'View cart').click();
  await photograph(page, 'shop-cart');
  await button(page, 'Go to checkout').click();
  await payButton(page).click();
  await expect(text(page, 'Enter a street or district.')).toBeVisible();
  await fillAddress(page);
  await photograph(page, 'shop-checkout');

  await payButton(page).click();
  await payByCard(page, 'declined');
  await expect(text(page, 'Your card was declined')).toBeVisible();
  await photograph(page, 'pay-declined');
  await button(page, 'Try another card').click();
  await payButton(page).click();
  await steerGateway(await cardPage(page), { holdsLateAnswer: true });
  const url = await payByCard(page, 'late');
  await expect(text(page, 'Waiting for your bank')).toBeVisible();
  await photograph(page, 'pay-pending');
  await answerLate(url);
  await expect(text(page, 'Thank you for your order')).toBeVisible();
  await photograph(page, 'order-placed');
  await page.goto('/orders');
  await expect(button(page, /^Order #/)).toBeVisible();
  await photograph(page, 'orders');
});

test('an empty shop, cart and order list', async ({ page }) => {
  const products = `${API_URL}/rest/v1/shop_products*`;
  await page.route(products, (route) => route.fulfill({ status: 500, json: { code: 'XX000' } }));
  await openAs(page, await newCouple(), '/shop');
  await expect(text(page, "That didn't load")).toBeVisible();
  await page.route(products, (route) => route.fulfill({ json: [] }));
  await button(page, 'Try again').click();
  await expect(text(page, 'The shelves are being stocked')).toBeVisible();
  await photograph(page, 'shop-empty');
  await button(page, 'Cart').click();
  await photograph(page, 'shop-cart-empty');
  await page.goto('/orders');
  await expect(text(page, 'No orders yet')).toBeVisible();
  for (const [path, words] of [
    ['/product/cut-short', 'This is no longer in the shop'],
    ['/order/cut-short', "We can't find that order"],
    ['/pay/order/cut-short', 'Nothing to pay for here'],
  ]) {
    await page.goto(path);
    await expect(text(page, words)).toBeVisible();
  }
});

test("staff's orders, refunds and settings", async ({ page }) => {
  const [buyer, staff, product] = await Promise.all([newUser(), newStaff(), addProduct()]);
  const costly = await addProduct({
    name: 'Hand-beaded cathedral gown with a detachable five-metre train',
    price_jmd: 9_900_000,
    stock: 10,
  });
  const order = await paidOrder(buyer, [lineOf(costly, 10)]);
  const late = cartOf(buyer, [lineOf(product)]);
  const url = await late.open();
  await lapse(late);
  await sql`update products set stock = 0 where id = ${product.id}`;
  await payAt(url);
  await late.check();

  await openAs(page, staff, '/staff/orders');
  await expect(button(page, /^Order #/).first()).toBeVisible();
  await photograph(page, 'orders-staff');
  await tab(page, 'Refunds').click();
  await expect(text(page, /^Automatic: sold out/).first()).toBeVisible();
  await photograph(page, 'orders-refunds');
  await page.goto(`/order/${order.id}`);
  await expect(button(page, 'Mark shipped')).toBeVisible();
  await photograph(page, 'order-staff');
  await button(page, 'Cancel order').click();
  await photograph(page, 'order-cancel');
  await page.goto('/staff/shop-settings');
  await expect(button(page, 'Save')).toBeVisible();
  await photograph(page, 'shop-settings');
});
