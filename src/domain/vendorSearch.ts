import { formatMoney } from './money';

export const VENDOR_SORTS = ['best', 'rating', 'priceLow', 'priceHigh'] as const;

/** "J$250k" or "J$1.2m" where that is exact, and the whole amount otherwise. */
export function shortPrice(amount: number): string {
  if (amount >= 1_000_000)
    return amount % 10_000 ? formatMoney(amount) : `J$${amount / 1_000_000}m`;
  return amount < 1000 || amount % 100 ? formatMoney(amount) : `J$${amount / 1000}k`;
}
