import { invoke, newStaff, newUser, sql } from '../../support/backend';
import {
  ADDRESS,
  chargeAt,
  paidOrder,
  payAt,
  steerGateway,
  sweepFor,
} from '../../support/payments';
import { attemptAt, attemptOnce, shopper, stockOf } from './support';

let staff;
beforeAll(async () => {
  staff = await newStaff();
});

const act = async (action, { id }) => (await staff.api.rpc(action, { target: id })).error?.message;
const reread = async ({ id }) =>
  (await sql`select status, user_id, address from orders where id = ${id}`)[0];

test('only a paid order ships, and then it stays shipped', async () => {
  const { cart } = await shopper();
  const url = await cart.open();
  expect(await act('ship_order', cart)).toBe('order_moved_on');
  await payAt(url);
  await cart.check();

  expect([await act('ship_order', cart), await act('ship_order', cart)]).toEqual([
    undefined,
    undefined,
  ]);
  expect(await act('cancel_order', cart)).toBe('order_moved_on');
  expect(await cart.order()).toMatchObject({ status: 'shipped', address: ADDRESS });
});

test('cancelling restocks once, and the sweep keeps at the refund until it is made', async () => {
  const { cart, product } = await shopper();
  const url = await cart.open();
  await payAt(url);
  await cart.check();
  await steerGateway(url, { refund: 'fail' });

  await Promise.all([act('cancel_order', cart), act('cancel_order', cart)]);
  expect((await invoke('release-stock', {}, staff)).status).toBe(200);
  expect(await attemptAt(url)).toMatchObject({ state: 'refundDue', refund_reason: 'cancelled' });
  expect(await stockOf(product)).toEqual({ stock: 3, available: 3 });

  await steerGateway(url, {});
  await sweepFor(cart);
  await attemptOnce('refunded', url);
  expect((await chargeAt(url)).refunded).toBe(true);
});

test("a deleted account's orders stay, with an address only while there is a parcel to send", async () => {
  const buyer = await newUser();
  const [shipped, waiting] = [await paidOrder(buyer), await paidOrder(buyer)];
  await act('ship_order', shipped);
  await sql`delete from auth.users where id = ${buyer.id}`;

  expect(await reread(shipped)).toEqual({ status: 'shipped', user_id: null, address: null });
  expect(await reread(waiting)).toEqual({ status: 'paid', user_id: null, address: ADDRESS });
  await act('cancel_order', waiting);
  expect(await reread(waiting)).toEqual({ status: 'cancelled', user_id: null, address: null });
});

test('deleting an account mid-payment frees its stock, and refunds the approval', async () => {
  const { buyer, cart, product } = await shopper();
  const url = await cart.open();
  await sql`delete from auth.users where id = ${buyer.id}`;
  expect(await reread(cart)).toEqual({ status: 'failed', user_id: null, address: null });
  const { data } = await staff.api.from('shop_products').select('available').eq('id', product.id);
  expect(data).toEqual([{ available: 3 }]);

  await payAt(url);
  await sweepFor(cart);
  expect((await attemptOnce('refunded', url)).refund_reason).toBe('deleted');
});
