import { randomUUID } from 'node:crypto';
import { CARDS } from '../../dev/outside/gateway/cards';
import { callAsSchedule } from '../../dev/stack/schedule';
import { API_URL, invoke, outside, sql } from './backend';

export { CARDS };

export const RETURN_URL = 'iriedo://paid';
export const ADDRESS = {
  recipient: 'Tanya Campbell',
  phone: '+18765550123',
  street: '12 Hibiscus Drive',
  town: 'Ocho Rios',
  parish: 'St Ann',
  directions: null,
};

/** Published, with five in stock, unless `columns` say otherwise. It is older than the demo's. */
export async function addProduct(columns = {}) {
  const [product] = await sql`insert into products ${sql({
    name: `Satin robe ${randomUUID().slice(0, 6)}`,
    category: 'robes',
    price_jmd: 4500,
    stock: 5,
    published: true,
    created_at: new Date(Date.now() - 400 * 86_400_000),
    ...columns,
  })} returning *`;
  return product;
}

export const lineOf = (product, qty = 1, option = product.options[0] ?? null) => ({
  productId: product.id,
  option,
  qty,
  priceJmd: product.price_jmd,
});

export const shopSettings = async () => (await sql`select * from shop_settings`)[0];

const answerOf = async (...call) => (await invoke(...call)).body;

/** One cart's calls, as the app makes them. Each gives the function's answer. */
export function cartOf(buyer, lines, orderId = randomUUID()) {
  const cart = {
    id: orderId,
    reserve: async (changes = {}) => {
      const deliveryJmd = (await shopSettings()).delivery_jmd;
      return answerOf(
        'reserve-stock',
        { orderId, lines, deliveryJmd, address: ADDRESS, ...changes },
        buyer,
      );
    },
    start: (returnUrl = RETURN_URL) =>
      answerOf('checkout', { action: 'start', orderId, returnUrl }, buyer),
    check: () => answerOf('checkout', { action: 'check', orderId }, buyer),
    release: () => answerOf('release-stock', { orderId }, buyer),
    /** Reserves and starts, and gives the card page's address. */
    open: async () => {
      const reserved = await cart.reserve();
      const started = await cart.start();
      if (!started.url) throw new Error(`No card page: ${JSON.stringify([reserved, started])}`);
      return started.url;
    },
    order: async () => (await sql`select * from orders where id = ${orderId}`)[0],
  };
  return cart;
}

/** The same for a listing's fee. */
export function feeOf(seller, { id: listingId }) {
  return {
    start: async (changes = {}) => {
      const feeJmd = (await shopSettings()).listing_fee_jmd;
      return answerOf(
        'dress-fee',
        { action: 'start', listingId, returnUrl: RETURN_URL, feeJmd, ...changes },
        seller,
      );
    },
    check: () => answerOf('dress-fee', { action: 'check', listingId }, seller),
  };
}

/** Submits a card page, and gives where it sends the payer. */
export async function payAt(url, number = CARDS.approved) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: `number=${encodeURIComponent(number)}`,
    redirect: 'manual',
  });
  return response.headers.get('Location');
}

/** Bought through the functions and the gateway. Gives the order's row. */
export async function paidOrder(buyer, lines) {
  const cart = cartOf(buyer, lines ?? [lineOf(await addProduct())]);
  await payAt(await cart.open());
  await cart.check();
  return cart.order();
}

const referenceOf = (url) => url.split('/').at(-1);

/** By a card page's address or a charge's description. See `Steering` in dev/outside/gateway/ledger.ts. */
export const steerGateway = (key, how) =>
  outside(`/gateway/steering/${encodeURIComponent(referenceOf(key))}`, 'PUT', how);

/** The bank's word on a card page, now. */
export const answerLate = (url, outcome = { status: 'approved' }) =>
  outside(`/gateway/ledger/${referenceOf(url)}`, 'PATCH', outcome);

/** A card page as the gateway's ledger has it. */
export async function chargeAt(url) {
  return (await outside('/gateway/ledger')).find(({ reference }) => reference === referenceOf(url));
}

/** As if an order's or a listing's 30 minutes had run out, just now or `ago`. */
export async function lapse({ id }, ago = '0') {
  await sql`update orders set reserved_until = now() - ${ago}::interval where id = ${id}`;
  await sql`update payment_attempts set expires_at = now() - ${ago}::interval where target_id = ${id}`;
}

/** The minute's sweep, with this order's or listing's attempts due in it. */
export async function sweepFor({ id }) {
  await sql`update payment_attempts set due_at = '-infinity' where target_id = ${id} and due_at is not null`;
  await callAsSchedule(API_URL, 'release-stock');
}
