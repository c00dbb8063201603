import { newCouple, sql } from '../../tests/support/backend';
import { addProduct, CARDS } from '../../tests/support/payments';
import { button, choose, expect, field, openAs } from './app';

export const payButton = (page) => button(page, /^Pay J\$/);

/** Waits for the gateway's card page, and gives its address. */
export async function cardPage(page) {
  await page.getByLabel('Card number').waitFor();
  return page.url();
}

export async function payByCard(page, card) {
  const url = await cardPage(page);
  await page.getByLabel('Card number').fill(CARDS[card]);
  await payButton(page).click();
  return url;
}

export async function fillAddress(page) {
  await field(page, 'Recipient').fill('Tanya Campbell');
  await field(page, 'Phone').fill('555-0123');
  await field(page, 'Street or district').fill('12 Hibiscus Drive');
  await field(page, 'Town').fill('Ocho Rios');
  await choose(page, 'Parish', 'St Ann');
  await field(page, 'Directions').fill('Blue gate, past the Baptist church');
}

/** Takes a new couple as far as the Pay button, with two of a new product. */
export async function reachCheckout(page) {
  const [buyer, product] = await Promise.all([newCouple(), addProduct()]);
  await openAs(page, buyer, `/product/${product.id}`);
  await button(page, 'More: Quantity').click();
  await button(page, 'Add to cart').click();
  await button(page, 'Cart, 2 items').click();
  await button(page, 'Go to checkout').click();
  await fillAddress(page);
  await expect(payButton(page)).toBeVisible();
  const statuses = async () =>
    (await sql`select status from orders where user_id = ${buyer.id}`).map(({ status }) => status);
  return { buyer, product, statuses };
}
