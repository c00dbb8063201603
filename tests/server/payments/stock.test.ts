import { MAX_ORDER_LINES, MAX_ORDER_UNITS } from '@/domain/payments';
import { newUser, sql } from '../../support/backend';
import { addProduct, CARDS, cartOf, lapse, lineOf, payAt, sweepFor } from '../../support/payments';
import { attemptOnce, shopper, stockOf } from './support';

const times = (length, make) => Promise.all(Array.from({ length }, () => make()));

test('twenty buyers racing for three units get three', async () => {
  const product = await addProduct({ stock: 3 });
  const carts = (await times(20, newUser)).map((buyer) => cartOf(buyer, [lineOf(product)]));
  const answers = await Promise.all(carts.map((cart) => cart.reserve()));

  const winners = carts.filter((_, index) => answers[index].state === 'reserved');
  expect(winners).toHaveLength(3);
  expect(answers.filter(({ changes }) => changes?.[0].problem === 'stock')).toHaveLength(17);
  for (const cart of winners) {
    await payAt((await cart.start()).url);
    expect(await cart.check()).toEqual({ state: 'paid' });
  }
  expect(await stockOf(product)).toEqual({ stock: 0, available: 0 });
});

test('carts with the same products in opposite order never deadlock', async () => {
  const products = await times(MAX_ORDER_LINES, () => addProduct({ stock: 10 }));
  const lines = products.map((product) => lineOf(product));
  const carts = (await times(8, newUser)).map((buyer, index) =>
    cartOf(buyer, index % 2 ? lines : lines.toReversed()),
  );
  await Promise.all(carts.map(async (cart) => payAt(await cart.open())));

  expect(await Promise.all(carts.map((cart) => cart.check()))).toEqual(
    Array(8).fill({ state: 'paid' }),
  );
  expect(await stockOf(products[0])).toEqual({ stock: 2, available: 2 });
});

test('stock comes back once after a decline, and the same order can be paid with another card', async () => {
  const { cart, product } = await shopper();
  const url = await cart.open();
  expect(await stockOf(product)).toEqual({ stock: 3, available: 1 });

  await payAt(url, CARDS.declined);
  const answers = await Promise.all([cart.check(), cart.check(), cart.release()]);
  await sweepFor(cart);
  expect(answers).toEqual(Array(3).fill({ state: 'declined' }));
  expect((await cart.order()).status).toBe('failed');
  expect(await stockOf(product)).toEqual({ stock: 3, available: 3 });

  await payAt(await cart.open());
  expect(await cart.check()).toEqual({ state: 'paid' });
  expect(await stockOf(product)).toEqual({ stock: 1, available: 1 });
});

test('stock comes back after 30 minutes with no schedule, and not again when it runs', async () => {
  const { cart, product } = await shopper();
  const url = await cart.open();
  const { created_at, reserved_until } = await cart.order();
  expect(reserved_until - created_at).toBe(30 * 60_000);

  await lapse(cart);
  expect(await stockOf(product)).toEqual({ stock: 3, available: 3 });
  await sweepFor(cart);
  await attemptOnce('abandoned', url);
  await sweepFor(cart);
  expect((await cart.order()).status).toBe('failed');
  expect(await stockOf(product)).toEqual({ stock: 3, available: 3 });
  expect(await cart.start()).toEqual({ error: 'reservation_lapsed' });
});

test('closing or cancelling the card page frees the stock at once', async () => {
  const { cart, product } = await shopper();
  await cart.open();
  expect(await cart.release()).toEqual({ state: 'abandoned' });
  expect((await stockOf(product)).available).toBe(3);

  await fetch(`${await cart.open()}/cancel`, { redirect: 'manual' });
  expect(await cart.check()).toEqual({ state: 'abandoned' });
  expect((await stockOf(product)).available).toBe(3);
});

test('a buyer hears of every change before paying, and nothing is held', async () => {
  const buyer = await newUser();
  const [dearer, hidden, fine] = await times(3, addProduct);
  const sized = await addProduct({ stock: 3, options: ['S', 'M'] });
  await sql`update products set price_jmd = 5000 where id = ${dearer.id}`;
  await sql`update products set published = false where id = ${hidden.id}`;
  const cart = cartOf(buyer, [
    ...[dearer, hidden, fine].map((product) => lineOf(product)),
    lineOf(sized, 2, 'S'),
    lineOf(sized, 2, 'M'),
    lineOf(fine, 1, 'XL'),
  ]);

  const { changes } = await cart.reserve();
  expect(changes).toHaveLength(5);
  expect(changes).toEqual(
    expect.arrayContaining([
      { productId: dearer.id, option: null, problem: 'price', priceJmd: 5000, available: 5 },
      { productId: hidden.id, option: null, problem: 'gone', priceJmd: 4500, available: 0 },
      { productId: sized.id, option: 'S', problem: 'stock', priceJmd: 4500, available: 3 },
      { productId: sized.id, option: 'M', problem: 'stock', priceJmd: 4500, available: 3 },
      { productId: fine.id, option: 'XL', problem: 'gone', priceJmd: 4500, available: 5 },
    ]),
  );
  expect(await cart.order()).toBeUndefined();
});

describe("one user can't hold the shop", () => {
  test('a new order frees the last, and asking again holds no more and no longer', async () => {
    const { buyer, cart, product } = await shopper();
    const first = await cart.reserve();
    expect(await cart.reserve()).toEqual(first);
    expect((await stockOf(product)).available).toBe(1);
    const own = await buyer.api.from('shop_products').select('available').eq('id', product.id);
    expect(own.data).toEqual([{ available: 3 }]);

    const other = await addProduct({ stock: 10 });
    await times(4, () => cartOf(buyer, [lineOf(other, 2)]).reserve());
    expect((await stockOf(product)).available).toBe(3);
    expect((await stockOf(other)).available).toBe(8);
  });

  test('an order has a size, and a day has only so many', async () => {
    const { buyer, cart, product } = await shopper({ stock: 1000 });
    for (const lines of [
      [lineOf(product, MAX_ORDER_UNITS), lineOf(product)],
      Array(MAX_ORDER_LINES + 1).fill(lineOf(product)),
    ]) {
      expect((await cart.reserve({ lines })).error).toBe('invalid_input');
    }

    const answers = await times(16, () => cartOf(buyer, [lineOf(product)]).reserve());
    expect(answers.filter(({ error }) => error)).toEqual([{ error: 'too_many_checkouts' }]);
  });
});

test('one cart cannot show a small shop as sold out', async () => {
  const buyer = await newUser();
  const products = await times(5, () => addProduct({ stock: 1 }));
  const lines = products.map((product) => lineOf(product));

  expect(await cartOf(buyer, lines).reserve()).toEqual({ error: 'too_many_sell_outs' });
  expect(await stockOf(products[0])).toEqual({ stock: 1, available: 1 });
  expect(await cartOf(buyer, lines.slice(1)).reserve()).toMatchObject({ state: 'reserved' });
});
