import { newStaff, newUser, sql } from '../../support/backend';
import {
  answerLate,
  CARDS,
  cartOf,
  chargeAt,
  lapse,
  lineOf,
  paidOrder,
  payAt,
  RETURN_URL,
  steerGateway,
  sweepFor,
} from '../../support/payments';
import { attemptAt, attemptOnce, shopper, stockOf } from './support';

/** The card was given, and the 30 minutes ran out before the bank answered. */
async function lapsedAtTheBank(cart) {
  const url = await cart.open();
  await steerGateway(url, { holdsLateAnswer: true });
  await payAt(url, CARDS.late);
  expect(await cart.release()).toEqual({ state: 'pending' });
  await lapse(cart);
  return url;
}

test('double taps show one card page, charge once and take the stock once', async () => {
  const { cart, product } = await shopper();
  const [url, ...others] = await Promise.all([cart.open(), cart.open(), cart.open()]);
  expect(others).toEqual([url, url]);
  expect(await cart.check()).toEqual({ state: 'unpaid' });

  expect(await payAt(url)).toBe(RETURN_URL);
  const answers = await Promise.all([cart.check(), cart.start(), cart.reserve(), cart.release()]);
  expect(answers).toEqual(Array(4).fill({ state: 'paid' }));
  const charge = await chargeAt(url);
  expect(charge).toMatchObject({ amountJmd: 9000, refunded: false });
  expect(await cart.order()).toMatchObject({
    status: 'paid',
    total_jmd: '9000',
    payment_ref: charge.reference,
  });
  expect(await stockOf(product)).toEqual({ stock: 1, available: 1 });
});

test('a buyer who paid and closed the app gets the order from the sweep', async () => {
  const { cart } = await shopper();
  const url = await cart.open();
  await payAt(url);
  await sweepFor(cart);
  await attemptOnce('approved', url);
  expect((await cart.order()).status).toBe('paid');
});

test('a card still at the bank after 30 minutes frees the stock, but opens no second page', async () => {
  const { cart, product } = await shopper();
  await lapsedAtTheBank(cart);
  await sweepFor(cart);
  const answers = await Promise.all([cart.check(), cart.reserve(), cart.start()]);
  expect(answers).toEqual(Array(3).fill({ state: 'pending' }));
  expect((await cart.order()).status).toBe('pending');
  expect(await stockOf(product)).toEqual({ stock: 3, available: 3 });
});

test('a late approval is honoured while the stock is there, even once nobody waits for it', async () => {
  const { cart, product } = await shopper();
  const url = await lapsedAtTheBank(cart);
  await lapse(cart, '3 hours');
  expect(await cart.check()).toEqual({ state: 'abandoned' });
  await answerLate(url);
  await sweepFor(cart);
  await attemptOnce('approved', url);
  expect((await cart.order()).status).toBe('paid');
  expect(await stockOf(product)).toEqual({ stock: 1, available: 1 });
});

test('a late approval is refunded, and shown to staff, once another buyer holds the stock', async () => {
  const { cart, product } = await shopper();
  const url = await lapsedAtTheBank(cart);
  await cartOf(await newUser(), [lineOf(product, 2)]).reserve();
  await answerLate(url);

  expect(await cart.check()).toEqual({ state: 'refunded' });
  await attemptOnce('refunded', url);
  expect((await chargeAt(url)).refunded).toBe(true);
  expect(await stockOf(product)).toEqual({ stock: 3, available: 1 });
  const { data } = await (
    await newStaff()
  ).api
    .from('payment_attempts')
    .select('refund_reason, amount_jmd')
    .eq('order_id', cart.id);
  expect(data).toEqual([{ refund_reason: 'soldOut', amount_jmd: 9000 }]);
});

test('a second approval is refunded', async () => {
  const { cart, product } = await shopper({ stock: 4 });
  const leftOpen = await cart.open();
  await cart.release();
  const second = await cart.open();
  await payAt(second);
  await cart.check();
  await payAt(leftOpen);

  await sweepFor(cart);
  expect((await attemptOnce('refunded', leftOpen)).refund_reason).toBe('duplicate');
  expect((await chargeAt(second)).refunded).toBe(false);
  expect(await stockOf(product)).toEqual({ stock: 2, available: 2 });
});

test("a small cart's card page can't pay for a bigger one, nor can part of the total", async () => {
  const { buyer, cart, product } = await shopper({ qty: 1 });
  const cheap = await cart.open();
  const dear = await cartOf(buyer, [lineOf(product, 3)], cart.id).open();
  await payAt(cheap);
  expect(await cart.check()).toEqual({ state: 'unpaid' });
  expect((await attemptOnce('refunded', cheap)).refund_reason).toBe('changed');

  await answerLate(dear, { status: 'approved', amountJmd: 100 });
  expect(await cart.check()).toEqual({ state: 'refunded' });
  expect(await stockOf(product)).toEqual({ stock: 3, available: 3 });
});

test('an order that ended in a refund is not reopened, and its last page charges nobody twice', async () => {
  const { buyer, cart, product } = await shopper({ stock: 9, qty: 1 });
  const lines = [lineOf(product, 2)];
  const outdated = await cart.open();
  const bigger = cartOf(buyer, lines, cart.id);
  const leftOpen = await bigger.open();
  await payAt(outdated);
  await bigger.release();
  await attemptOnce('refunded', outdated);
  expect(await bigger.reserve()).toEqual({ state: 'refunded' });

  await paidOrder(buyer, lines);
  await payAt(leftOpen);
  await sweepFor(cart);
  await attemptOnce('refunded', leftOpen);
  expect((await cart.order()).status).toBe('failed');
  expect(await stockOf(product)).toEqual({ stock: 7, available: 7 });
});

test('a processor timeout leaves the order pending, and opens no second page', async () => {
  const { cart } = await shopper();
  const url = await cart.open();
  await steerGateway(url, { result: 'stall' });
  await payAt(url);
  const answers = await Promise.all([cart.check(), cart.release(), cart.start(), cart.reserve()]);
  expect(answers).toEqual(Array(4).fill({ state: 'pending' }));

  await steerGateway(url, { result: 'fail' });
  await lapse(cart);
  await sweepFor(cart);
  expect((await cart.order()).status).toBe('pending');

  await steerGateway(url, {});
  expect(await cart.check()).toEqual({ state: 'paid' });
});

test('a page that the processor never answers for stops holding up its buyer, and is still watched', async () => {
  const { cart } = await shopper();
  const lost = await cart.open();
  await steerGateway(lost, { result: 'fail' });
  await payAt(lost);
  await lapse(cart, '25 hours');
  await payAt(await cart.open());
  expect(await cart.check()).toEqual({ state: 'paid' });

  await steerGateway(lost, {});
  await sweepFor(cart);
  expect((await attemptOnce('refunded', lost)).refund_reason).toBe('duplicate');
});

test("when the processor can't open a page, trying again carries on with the same attempt", async () => {
  const { cart } = await shopper();
  await cart.reserve();
  const description = `Order #${(await cart.order()).number}`;
  await steerGateway(description, { start: 'fail' });
  expect(await cart.start()).toEqual({ error: 'processor_unavailable' });

  await steerGateway(description, {});
  const { id } = await attemptAt((await cart.start()).url);
  expect([...(await sql`select id from payment_attempts where order_id = ${cart.id}`)]).toEqual([
    { id },
  ]);
});
