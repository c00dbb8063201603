// First, so that it is in place when the app loads expo-web-browser.
import { cardPageNumber, closeCardPage, opened } from '../support/cardBrowser';
import { fireEvent, screen } from '@testing-library/react-native';
import { lineOf } from '@/domain/cart';
import { queryClient } from '@/lib/queryClient';
import { addToCart, useCart } from '@/store/cart';
import { beginPayment } from '@/store/payment';
import { newCouple, sql } from '../support/backend';
import { addListing } from '../support/catalogue';
import { addProduct, ADDRESS, CARDS, chargeAt, payAt, shopSettings } from '../support/payments';
import { openApp, press, rememberSignIn, type } from '../support/phone';

const PAY = /^Pay J\$/;

async function reachCheckout() {
  const [buyer, product] = await Promise.all([newCouple(), addProduct()]);
  await rememberSignIn(buyer);
  await openApp('/cart');
  await addToCart(lineOf({ ...product, available: product.stock }, null, 1));
  await press('Go to checkout');
  await type('Recipient', ADDRESS.recipient);
  await type('Phone', '555 0123');
  await type('Street or district', ADDRESS.street);
  await type('Town', ADDRESS.town);
  await press(/^Parish/);
  await press(ADDRESS.parish, 'radio');
}

test('a double tap opens one card page, and closing, a decline and paying each come back', async () => {
  await reachCheckout();
  const pay = await screen.findByRole('button', { name: PAY });
  fireEvent.press(pay);
  fireEvent.press(pay);
  const first = await cardPageNumber(1);
  closeCardPage();
  await press('Continue to the card page');
  expect(await cardPageNumber(2)).toBe(first);

  closeCardPage(await payAt(first, CARDS.declined));
  await press('Try another card');
  await press(PAY);
  closeCardPage(await payAt(await cardPageNumber(3)));
  await screen.findByText('Thank you for your order');
  expect(useCart.getState().lines).toEqual([]);
  expect(opened).toHaveLength(3);
});

test('an app killed on the card page is reopened by the return link, and finds the order paid', async () => {
  await reachCheckout();
  await press(PAY);
  const url = await cardPageNumber(1);
  screen.unmount();
  closeCardPage();
  queryClient.clear();

  const link = await payAt(url);
  expect(link).toMatch(/^iriedo:\/+pay\/order\//);
  await openApp(link.replace(/^iriedo:\/+/, '/'));
  await screen.findByText('Thank you for your order');
  expect(useCart.getState()).toMatchObject({ lines: [], orderId: null, address: ADDRESS });
  expect(opened).toHaveLength(1);
});

test('a listing fee that has changed is told before its card page opens', async () => {
  const seller = await newCouple();
  const { id } = await addListing(seller, { status: 'awaitingFee' });
  await rememberSignIn(seller);
  await openApp('/cart');
  beginPayment({ purpose: 'listing', id, feeJmd: 7 });
  await screen.findByText(/^The listing fee is now/);
  expect(opened).toEqual([]);

  await press(PAY);
  const url = await cardPageNumber(1);
  expect((await chargeAt(url)).amountJmd).toBe((await shopSettings()).listing_fee_jmd);
  closeCardPage(await payAt(url, CARDS.declined));
  await screen.findByText('Your card was declined');
  const [{ status }] = await sql`select status from dress_listings where id = ${id}`;
  expect(status).toBe('awaitingFee');
});
