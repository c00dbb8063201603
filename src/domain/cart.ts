import { MAX_ORDER_LINES, MAX_ORDER_UNITS, type OrderLine, type RequestedLine } from './payments';
import { Problem } from './problem';

/** What a cart needs to know of a product. */
export interface Ware {
  id: string;
  name: string;
  price_jmd: number;
  options: string[];
  available: number;
  photo_urls: string[];
}

/** Holds the price and stock that the buyer last saw, so it can be drawn offline. */
export type CartLine = OrderLine & { available: number };

export type CartChange = { name: string } & (
  | { kind: 'price'; from: number; to: number }
  | { kind: 'fewer'; left: number }
  | { kind: 'soldOut' | 'gone' }
);

export function keyOf({ productId, option }: RequestedLine): string {
  return `${productId}/${option ?? ''}`;
}

export function lineOf(ware: Ware, option: string | null, qty: number): CartLine {
  const { id: productId, name, price_jmd: priceJmd, available } = ware;
  return {
    productId,
    option,
    qty,
    name,
    priceJmd,
    available,
    photoUrl: ware.photo_urls[0] ?? null,
  };
}

export function unitsIn(lines: RequestedLine[]): number {
  return lines.reduce((units, { qty }) => units + qty, 0);
}

export function subtotalOf(lines: RequestedLine[]): number {
  return lines.reduce((sum, { qty, priceJmd }) => sum + qty * priceJmd, 0);
}

/** How many more the cart can take. All of a product's options share its stock. */
export function roomFor(lines: RequestedLine[], productId: string, available: number): number {
  return Math.max(0, available - unitsIn(lines.filter((line) => line.productId === productId)));
}

/** Throws if that is more than the stock, or than one order may hold. */
export function withAdded(held: CartLine[], added: CartLine): CartLine[] {
  if (added.qty > roomFor(held, added.productId, added.available))
    throw new Problem(`beyond_stock:${added.available}`);
  const same = held.find((line) => keyOf(line) === keyOf(added));
  const lines = same
    ? held.map((line) => (line === same ? { ...line, qty: line.qty + added.qty } : line))
    : [...held, added];
  if (lines.length > MAX_ORDER_LINES) throw new Problem(`too_many_lines:${MAX_ORDER_LINES}`);
  if (unitsIn(lines) > MAX_ORDER_UNITS) throw new Problem(`too_many_units:${MAX_ORDER_UNITS}`);
  return lines;
}

export function without(lines: CartLine[], taken: RequestedLine[]): CartLine[] {
  return lines.flatMap((line) => {
    const qty = line.qty - unitsIn(taken.filter((each) => keyOf(each) === keyOf(line)));
    return qty > 0 ? { ...line, qty } : [];
  });
}

/** The cart as the shop can supply it now, and each way in which that differs. */
export function reconcile(
  held: CartLine[],
  wares: Ware[],
): { lines: CartLine[]; changes: CartChange[] } {
  const lines: CartLine[] = [];
  const changes = new Map<string, CartChange>();
  const tell = (change: CartChange): unknown => changes.set(change.kind + change.name, change);
  for (const { productId, option, qty, name, priceJmd } of held) {
    const ware = wares.find(({ id }) => id === productId);
    if (!ware || !(option === null ? ware.options.length === 0 : ware.options.includes(option))) {
      tell({ kind: 'gone', name: ware && option ? `${name} (${option})` : name });
      continue;
    }
    const room = roomFor(lines, ware.id, ware.available);
    if (ware.available === 0) tell({ kind: 'soldOut', name });
    else if (room < qty) tell({ kind: 'fewer', name, left: ware.available });
    if (room === 0) continue;
    if (ware.price_jmd !== priceJmd)
      tell({ kind: 'price', name, from: priceJmd, to: ware.price_jmd });
    lines.push(lineOf(ware, option, Math.min(qty, room)));
  }
  return { lines, changes: [...changes.values()] };
}
