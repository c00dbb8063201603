import { randomUUID } from 'node:crypto';
import { invoke, newStaff, newUser, visitor } from '../../support/backend';
import {
  addProduct,
  ADDRESS,
  cartOf,
  chargeAt,
  lineOf,
  payAt,
  shopSettings,
} from '../../support/payments';
import { attemptAt, rolledBack, shopper } from './support';

const DENIED = '42501';

test("a client can't set a price, a delivery charge, a total or a status", async () => {
  const { buyer, cart, product } = await shopper();
  expect((await cart.reserve({ lines: [{ ...lineOf(product), priceJmd: 1 }] })).state).toBe(
    'changed',
  );
  expect(await cart.reserve({ deliveryJmd: -4000 })).toEqual({
    state: 'changed',
    changes: [],
    deliveryJmd: 0,
  });
  await cart.reserve({ totalJmd: 1, status: 'paid' });

  const writes = await Promise.all([
    buyer.api.from('orders').update({ status: 'paid' }).eq('id', cart.id),
    buyer.api.from('orders').update({ total_jmd: 1 }).eq('id', cart.id),
    buyer.api
      .from('orders')
      .insert({ id: randomUUID(), user_id: buyer.id, lines: [], total_jmd: 1 }),
    buyer.api.from('payment_attempts').update({ state: 'approved' }).eq('order_id', cart.id),
    buyer.api.from('shop_products').update({ price_jmd: 1 }).eq('id', product.id),
  ]);
  expect(writes.map(({ error }) => error?.code)).toEqual(Array(5).fill(DENIED));
  await buyer.api.from('products').update({ price_jmd: 1 }).eq('id', product.id);
  await buyer.api.from('shop_settings').update({ listing_fee_jmd: 1 }).eq('id', true);

  expect((await shopSettings()).listing_fee_jmd).toBe(1500);
  expect((await chargeAt(await cart.open())).amountJmd).toBe(9000);
  expect((await cart.order()).status).toBe('pending');
});

test("the staff's delivery charge is added to the total", async () => {
  const [{ buyer, product }, staff] = await Promise.all([shopper(), newStaff()]);
  await rolledBack(async (database) => {
    await database`select set_config('request.jwt.claim.sub', ${staff.id}, true), set_config('role', 'authenticated', true)`;
    await database`update shop_settings set delivery_jmd = 800`;
    await database`reset role`;
    const [{ reserved }] = await database`select reserve_stock(${buyer.id}, ${randomUUID()},
      ${database.json([lineOf(product)])}, 800, ${database.json(ADDRESS)}) as reserved`;
    expect(reserved.totalJmd).toBe(5300);
  });
});

test("a client can't call settlement, the sweep or the staff's actions", async () => {
  const { buyer, cart } = await shopper();
  const { id } = await attemptAt(await cart.open());
  const bill = { payer: buyer.id, kind: 'order', target: cart.id };
  const calls = Object.entries({
    settle_payment: { attempt_id: id, result: 'approved', charged_jmd: 9000 },
    record_refund: { attempt_id: id },
    record_card_page: { attempt: id, reference: 'mine', url: 'mine' },
    open_payment: { ...bill, has_processor: true },
    payment_standing: bill,
    release_order: { buyer: buyer.id, target: cart.id },
    reserve_stock: {
      buyer: buyer.id,
      target: cart.id,
      cart: [],
      seen_delivery: 0,
      deliver_to: ADDRESS,
    },
    claim_payment_attempts: { batch: 1 },
    close_lapsed_orders: {},
  });
  for (const api of [visitor(), buyer.api, (await newStaff()).api]) {
    const answers = await Promise.all(calls.map((call) => api.rpc(...call)));
    expect(answers.map(({ error }) => error?.code)).toEqual(calls.map(() => DENIED));
  }

  for (const action of ['ship_order', 'cancel_order']) {
    expect((await buyer.api.rpc(action, { target: cart.id })).error.message).toBe('not_allowed');
  }
  expect((await invoke('release-stock', {}, buyer)).status).toBe(403);
  expect((await invoke('release-stock', {})).status).toBe(401);
});

test("nobody can see, use or release another person's payment", async () => {
  const [{ cart, product }, other] = await Promise.all([shopper(), newUser()]);
  await cart.open();
  for (const [account, error] of [
    [other, 'order_not_found'],
    [undefined, 'signed_out'],
  ]) {
    const theirs = cartOf(account, [lineOf(product)], cart.id);
    const answers = await Promise.all([
      theirs.reserve(),
      theirs.start(),
      theirs.check(),
      theirs.release(),
    ]);
    expect(answers).toEqual(Array(4).fill({ error }));
  }
  expect((await other.api.from('orders').select('id')).data).toEqual([]);
  expect((await other.api.from('payment_attempts').select('id')).data).toEqual([]);
  expect((await cart.order()).status).toBe('pending');
});

test('a card page returns only to the app or its site', async () => {
  const { cart } = await shopper();
  const site = process.env.EXPO_PUBLIC_SITE_URL;
  await cart.reserve();
  for (const elsewhere of [
    'https://elsewhere.invalid/order',
    `${site}@elsewhere.invalid/`,
    `https://elsewhere.invalid/?${site}`,
    'otherapp://order',
    'javascript:void(0)',
  ]) {
    expect(await cart.start(elsewhere)).toEqual({ error: 'return_url_refused' });
  }
  expect((await cart.start('//elsewhere.invalid')).error).toBe('invalid_input');

  const own = `${site}/order/${cart.id}`;
  expect(await payAt((await cart.start(own)).url)).toBe(own);
});

test('an address must be whole and in Jamaica, and a quantity a whole number above 0', async () => {
  const { cart, product } = await shopper();
  expect(await cart.reserve({ address: { ...ADDRESS, parish: 'Florida' } })).toEqual({
    error: 'parish_required',
  });
  for (const changes of [
    { address: { ...ADDRESS, street: ' ' } },
    { address: { ...ADDRESS, town: 'Ocho\0Rios' } },
    { lines: [] },
    ...[0, -1, 1.5].map((qty) => ({ lines: [lineOf(product, qty)] })),
  ]) {
    expect((await cart.reserve(changes)).error).toBe('invalid_input');
  }
  expect(await cart.order()).toBeUndefined();
});

test('only staff see a product that is not published', async () => {
  const [{ id }, staff] = await Promise.all([addProduct({ published: false }), newStaff()]);
  const seen = async (api, table) => (await api.from(table).select('id').eq('id', id)).data;
  expect(await seen(visitor(), 'products')).toEqual([]);
  expect(await seen(staff.api, 'shop_products')).toEqual([]);
  expect(await seen(staff.api, 'products')).toEqual([{ id }]);
});
