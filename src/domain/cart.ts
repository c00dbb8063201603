export const MAX_CART_LINES = 30;

/** What a cart needs to know of a product. */
export interface Ware {
  id: string;
  name: string;
  price_jmd: number;
  options: string[];
  stock: number;
  photo_urls: string[];
}

export interface Choice {
  product_id: string;
  option: string | null;
  qty: number;
}

/** Holds the price that the buyer last saw, and enough else to draw the line offline. */
export interface CartLine extends Choice {
  name: string;
  photo_url: string | null;
  price_jmd: number;
  stock: number;
}

export type CartChange = { name: string } & (
  | { kind: 'price'; from: number; to: number }
  | { kind: 'fewer'; left: number }
  | { kind: 'soldOut' | 'gone' }
);

export function keyOf({ product_id, option }: Choice): string {
  return `${product_id}/${option ?? ''}`;
}

export function lineOf(ware: Ware, option: string | null, qty: number): CartLine {
  const { id, name, price_jmd, stock, photo_urls } = ware;
  return { product_id: id, option, qty, name, price_jmd, stock, photo_url: photo_urls[0] ?? null };
}

export function unitsIn(lines: Choice[]): number {
  return lines.reduce((units, { qty }) => units + qty, 0);
}

export function subtotalOf(lines: { qty: number; price_jmd: number }[]): number {
  return lines.reduce((sum, { qty, price_jmd }) => sum + qty * price_jmd, 0);
}

/** How many more the cart can take. All of a product's options share its stock. */
export function roomFor(lines: Choice[], productId: string, stock: number): number {
  return Math.max(0, stock - unitsIn(lines.filter((line) => line.product_id === productId)));
}

/** Adds as much of `added` as there is stock for. */
export function withAdded(lines: CartLine[], added: CartLine): CartLine[] {
  const qty = Math.min(added.qty, roomFor(lines, added.product_id, added.stock));
  const same = lines.find((line) => keyOf(line) === keyOf(added));
  if (same) return lines.map((line) => (line === same ? { ...line, qty: line.qty + qty } : line));
  return qty > 0 ? [...lines, { ...added, qty }] : lines;
}

export function without(lines: CartLine[], taken: Choice[]): CartLine[] {
  return lines.flatMap((line) => {
    const qty = line.qty - unitsIn(taken.filter((choice) => keyOf(choice) === keyOf(line)));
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
  for (const { product_id, option, qty, name, price_jmd } of held) {
    const tell = (change: CartChange): unknown => changes.set(change.kind + change.name, change);
    const ware = wares.find(({ id }) => id === product_id);
    if (!ware || !(option === null ? ware.options.length === 0 : ware.options.includes(option))) {
      tell({ kind: 'gone', name: ware && option ? `${name} (${option})` : name });
      continue;
    }
    const room = roomFor(lines, ware.id, ware.stock);
    if (ware.stock === 0) tell({ kind: 'soldOut', name });
    else if (room < qty) tell({ kind: 'fewer', name, left: ware.stock });
    if (room === 0) continue;
    if (ware.price_jmd !== price_jmd)
      tell({ kind: 'price', name, from: price_jmd, to: ware.price_jmd });
    lines.push(lineOf(ware, option, Math.min(qty, room)));
  }
  return { lines, changes: [...changes.values()] };
}
