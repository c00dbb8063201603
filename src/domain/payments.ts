// What the app and the payment functions agree on. Both load this file, so it imports nothing.

/** One order's limits. With one pending order to a buyer, they bound what anyone can hold. */
export const MAX_ORDER_LINES = 20;
export const MAX_ORDER_UNITS = 200;

export const ADDRESS_LENGTHS = { recipient: 120, street: 200, town: 80, directions: 500 } as const;

export type Address = {
  recipient: string;
  /** In E.164. */
  phone: string;
  /** Or district. */
  street: string;
  town: string;
  parish: string;
  directions: string | null;
};

/** Amounts in a request are what the buyer saw. The server compares them and charges its own. */
export type RequestedLine = {
  productId: string;
  /** Null for a product that has no options. */
  option: string | null;
  qty: number;
  priceJmd: number;
};

/** An item of `orders.lines`. It is a copy, so it outlasts the product. */
export type OrderLine = RequestedLine & { name: string; photoUrl: string | null };

/** To `reserve-stock`. */
export interface ReserveRequest {
  /** Made by the app and kept with the cart until it is paid for, so a cart is charged once. */
  orderId: string;
  lines: RequestedLine[];
  deliveryJmd: number;
  address: Address;
}

/** A line that can't be bought as it was seen, with the product's price and stock now. */
export interface LineChange extends Omit<RequestedLine, 'qty'> {
  /** `gone` is a product or an option that is no longer sold. */
  problem: 'gone' | 'stock' | 'price';
  /** For all of the product's options together. */
  available: number;
}

/** `paid` and `pending` are about an earlier payment for this order, which is left as it was. */
export type ReserveAnswer =
  | { state: 'reserved'; totalJmd: number; reservedUntil: string }
  | { state: 'changed'; changes: LineChange[]; deliveryJmd: number }
  /** The order is the record of a refund, so the cart needs a new id. */
  | { state: 'refunded' }
  | { state: 'paid' }
  | { state: 'pending' };

/**
 * - `unpaid`: no card has been given yet.
 * - `pending`: the bank or the processor has not answered. It may still be paid.
 * - `abandoned`: cancelled, or left for 30 minutes.
 * - `refunded`: approved when it could no longer be honoured, so the money goes back.
 */
export type PaymentState = 'unpaid' | 'pending' | 'paid' | 'declined' | 'abandoned' | 'refunded';

/** From a `check`, and from `release-stock`. */
export interface PaymentAnswer {
  state: PaymentState;
}

/** From a `start`. `url` is the processor's card page. Only `dress-fee` answers `changed`. */
export type StartAnswer =
  | { state: 'open'; url: string }
  | { state: 'changed'; feeJmd: number }
  | { state: 'paid' }
  | { state: 'pending' };

/** To `checkout`. `returnUrl` must lead to the app or its site. */
export type CheckoutRequest =
  { action: 'start'; orderId: string; returnUrl: string } | { action: 'check'; orderId: string };

/** To `dress-fee`. */
export type DressFeeRequest =
  | { action: 'start'; listingId: string; returnUrl: string; feeJmd: number }
  | { action: 'check'; listingId: string };

/** To `release-stock`: a buyer gives up an order. With no order, staff run the sweep at once. */
export interface ReleaseRequest {
  orderId?: string;
}
