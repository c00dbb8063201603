import { QueryObserver } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { reconcile, withAdded, without, type CartChange, type CartLine } from '@/domain/cart';
import { formatMoney } from '@/domain/money';
import { isPlaced } from '@/domain/orders';
import type { Address } from '@/domain/payments';
import { Problem } from '@/domain/problem';
import { queryClient } from '@/lib/queryClient';
import type { UserDisk } from '@/lib/userDisk';
import { reserveStock } from '@/services/payments';
import { fetchProductsById } from '@/services/shop';
import { requireOnline } from './connection';
import { attempt } from './feedback';
import type { Lane } from './lanes';
import { orderQuery, refreshOrders } from './orders';
import { beginPayment, checkPayment, showPayment } from './payment';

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

export const useCart = create<Cart>(() => EMPTY);

let disk: UserDisk | null = null;
let stopFollowing: (() => void) | undefined;

async function keep(change: Partial<Cart>): Promise<void> {
  if (!disk) throw new Problem('signed_out');
  useCart.setState(change);
  await disk.setItem(KEY, JSON.stringify(useCart.getState()));
}

/** However the news comes that the order is paid, what it bought leaves the cart. */
function follow(orderId: string): void {
  stopFollowing?.();
  stopFollowing = new QueryObserver(queryClient, orderQuery(orderId)).subscribe(({ data }) => {
    if (!data || !isPlaced(data)) return;
    stopFollowing?.();
    const lines = without(useCart.getState().lines, data.lines);
    attempt(keep({ lines, changes: [], orderId: null }));
  });
}

export async function addToCart(line: CartLine): Promise<void> {
  await keep({ lines: withAdded(useCart.getState().lines, line), changes: [] });
}

export function takeFromCart(line: CartLine): Promise<void> {
  return keep({ lines: without(useCart.getState().lines, [line]), changes: [] });
}

/** Brings the cart up to today's prices and stock, noting what that alters. */
export async function refreshCart(): Promise<void> {
  const held = useCart.getState().lines;
  if (held.length === 0) return;
  const products = await fetchProductsById(held.map(({ productId }) => productId));
  if (useCart.getState().lines !== held) return refreshCart();
  const { lines, changes } = reconcile(held, products);
  if (changes.length === 0) return keep({ lines });
  void queryClient.invalidateQueries({ queryKey: ['shop'] });
  await keep({ lines, changes });
}

/** Reserves what the buyer was shown and moves on to paying, or throws the reason not to. */
export async function checkOut(
  shown: CartLine[],
  deliveryJmd: number,
  address: Address,
): Promise<void> {
  const orderId = useCart.getState().orderId ?? randomUUID();
  await keep({ address, orderId });
  requireOnline();
  const lines = shown.map(({ productId, option, qty, priceJmd }) => ({
    productId,
    option,
    qty,
    priceJmd,
  }));
  const answer = await reserveStock({ orderId, lines, deliveryJmd, address });
  if (answer.state === 'changed') {
    await Promise.all([
      refreshCart(),
      queryClient.invalidateQueries({ queryKey: ['shop', 'settings'] }),
    ]);
    throw new Problem(
      answer.deliveryJmd === deliveryJmd
        ? 'cart_changed'
        : `delivery_changed:${formatMoney(answer.deliveryJmd)}`,
    );
  }
  if (answer.state !== 'reserved') return showPayment({ purpose: 'order', id: orderId }, 'replace');
  await keep({ changes: [] });
  void refreshOrders();
  follow(orderId);
  beginPayment({ purpose: 'order', id: orderId }, 'replace');
}

export const cartLane: Lane = {
  open: async (opened) => {
    disk = opened;
    const stored = opened.getItem(KEY).then((text) => (text ? (JSON.parse(text) as Cart) : EMPTY));
    const cart = await stored.catch(() => EMPTY);
    useCart.setState(cart);
    if (!cart.orderId) return;
    follow(cart.orderId);
    // The app may have been closed on the card page.
    void Promise.allSettled([checkPayment({ purpose: 'order', id: cart.orderId })]);
  },
  close: () => {
    disk = null;
    stopFollowing?.();
    useCart.setState(EMPTY);
  },
  flush: () => Promise.resolve(),
};
