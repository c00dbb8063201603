import { QueryObserver, replaceEqualDeep } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { create } from 'zustand';
import { reconcile, withAdded, without, type CartChange, type CartLine } from '@/domain/cart';
import { formatMoney } from '@/domain/money';
import { isPlaced } from '@/domain/orders';
import type { Address, RequestedLine } from '@/domain/payments';
import { Problem } from '@/domain/problem';
import { queryClient } from '@/lib/queryClient';
import { takingTurns } from '@/lib/turns';
import type { UserDisk } from '@/lib/userDisk';
import { reserveStock } from '@/services/payments';
import { fetchProductsById } from '@/services/shop';
import type { Order } from '@/types/shop';
import { requireOnline } from './connection';
import { attempt } from './feedback';
import type { Lane } from './lanes';
import { orderQuery, refreshOrders } from './orders';
import { beginPayment, checkPayment, showPayment } from './payment';
import { SHOP_SETTINGS } from './shopSettings';

const KEY = 'cart';

interface Cart {
  lines: CartLine[];
  /** What the shop has altered since the buyer last touched the cart. */
  changes: CartChange[];
  address: Address | null;
  /** Set at the first checkout and kept until it is paid for, so a cart is charged once. */
  orderId: string | null;
}

const EMPTY: Cart = { lines: [], changes: [], address: null, orderId: null };

const storedCart = z.object({
  lines: z.array(z.object({ productId: z.string(), qty: z.number() })),
  changes: z.array(z.object({ kind: z.string() })),
});

export const useCart = create<Cart>(() => EMPTY);

const inTurn = takingTurns();
let disk: UserDisk | null = null;
let stopFollowing: (() => void) | undefined;

async function read(from: UserDisk): Promise<Cart> {
  return (await from.getJson<Cart>(KEY, storedCart)) ?? EMPTY;
}

/** Edits take turns and start from the disk, which another browser tab may have changed. */
function edit(change: (cart: Cart) => Partial<Cart>): Promise<Cart> {
  const owner = disk;
  return inTurn(async () => {
    if (!owner) throw new Problem('signed_out');
    const stored = await read(owner);
    const cart = { ...stored, ...change(stored) };
    await owner.setItem(KEY, JSON.stringify(cart));
    if (owner === disk) show(cart);
    return cart;
  });
}

function show(cart: Cart): void {
  const shown = useCart.getState();
  useCart.setState(replaceEqualDeep(shown, cart));
  if (cart.orderId === shown.orderId) return;
  stopFollowing?.();
  stopFollowing = cart.orderId ? follow(cart.orderId) : undefined;
}

/** However the news comes that the order is paid, what it bought leaves the cart. */
function follow(id: string): () => void {
  return new QueryObserver(queryClient, orderQuery(id)).subscribe(({ data: order }) => {
    if (!order || !isPlaced(order)) return;
    attempt(
      edit(({ orderId, lines }) =>
        orderId === id ? { lines: without(lines, order.lines), changes: [], orderId: null } : {},
      ),
    );
  });
}

export async function addToCart(line: CartLine): Promise<void> {
  await edit(({ lines }) => ({ lines: withAdded(lines, line), changes: [] }));
}

export async function takeFromCart(line: CartLine): Promise<void> {
  await edit(({ lines }) => ({ lines: without(lines, [line]), changes: [] }));
}

/** Brings the cart up to today's prices and stock, noting what that alters. */
export async function refreshCart(): Promise<void> {
  const asked = useCart.getState().lines.map(({ productId }) => productId);
  if (asked.length === 0) return;
  const products = await fetchProductsById(asked);
  await edit((cart) => {
    // What was added meanwhile would pass for no longer sold.
    if (cart.lines.some(({ productId }) => !asked.includes(productId))) return {};
    const { lines, changes } = reconcile(cart.lines, products);
    if (changes.length === 0) return { lines };
    void queryClient.invalidateQueries({ queryKey: ['shop'] });
    return { lines, changes };
  });
}

function requestFor(lines: CartLine[]): RequestedLine[] {
  return lines.map(({ productId, option, qty, priceJmd }) => ({
    productId,
    option,
    qty,
    priceJmd,
  }));
}

/** Reserves what the buyer was shown and moves on to paying, or throws the reason not to. */
export async function checkOut(
  shown: CartLine[],
  deliveryJmd: number,
  address: Address,
  isStillWanted: () => boolean,
): Promise<void> {
  const newId = randomUUID();
  const cart = await edit(({ orderId }) => ({ address, orderId: orderId ?? newId }));
  const orderId = cart.orderId ?? newId;
  const lines = requestFor(shown);
  if (JSON.stringify(lines) !== JSON.stringify(requestFor(cart.lines)))
    throw new Problem('cart_changed');

  requireOnline();
  const answer = await reserveStock({ orderId, lines, deliveryJmd, address });
  if (answer.state === 'refunded') {
    await edit((kept) => (kept.orderId === orderId ? { orderId: null } : {}));
    return checkOut(shown, deliveryJmd, address, isStillWanted);
  }
  if (answer.state === 'changed') {
    await Promise.all([refreshCart(), queryClient.invalidateQueries({ queryKey: SHOP_SETTINGS })]);
    throw new Problem(
      answer.deliveryJmd === deliveryJmd
        ? 'cart_changed'
        : `delivery_changed:${formatMoney(answer.deliveryJmd)}`,
    );
  }
  await edit(() => ({ changes: [] }));
  void refreshOrders();
  if (!isStillWanted()) return;
  const goOn = answer.state === 'reserved' ? beginPayment : showPayment;
  goOn({ purpose: 'order', id: orderId }, 'replace');
}

/** An order begun on another device, or before signing out, refills an empty cart for a second try. */
export async function finishPaying({ id, lines, address }: Order): Promise<void> {
  const ordered = lines.map((line) => ({ ...line, available: line.qty }));
  await edit((cart) =>
    cart.lines.length === 0 ? { lines: ordered, changes: [], address, orderId: id } : {},
  );
  showPayment({ purpose: 'order', id });
}

export const cartLane: Lane = {
  open: async (opened) => {
    disk = opened;
    const cart = await read(opened);
    show(cart);
    // The app may have been closed on the card page.
    if (cart.orderId)
      void Promise.allSettled([checkPayment({ purpose: 'order', id: cart.orderId })]);
  },
  close: () => {
    disk = null;
    show(EMPTY);
  },
  flush: () => Promise.resolve(),
};
