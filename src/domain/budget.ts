import { z } from 'zod';
import type { Day } from './dates';
import { amount, optionalText, requiredText } from './fields';

export const MAX_BUDGET_ITEMS = 500;
export const MAX_PAYMENTS = 2000;

export const BUDGET_CATEGORIES = [
  'venue',
  'catering',
  'music',
  'cake',
  'decor',
  'makeup',
  'planner',
  'minister',
  'florist',
  'photographer',
  'attire',
  'rings',
  'transport',
  'licence',
  'other',
] as const;

export type BudgetCategory = (typeof BUDGET_CATEGORIES)[number];

export const budgetItemForm = z.object({
  label: requiredText(120, 'budget_label_required'),
  category: z.string().pipe(z.enum(BUDGET_CATEGORIES, 'budget_category_required')),
  planned_jmd: amount,
});

export const paymentForm = z.object({
  amount_jmd: amount.refine((paid) => paid > 0, 'payment_zero'),
  paid_on: z.string(),
  note: optionalText(200),
});

interface Planned {
  id: string;
  category: BudgetCategory;
  label: string;
  planned_jmd: number;
}

interface Paid {
  id: string;
  budget_item_id: string;
  amount_jmd: number;
  paid_on: Day;
  edited_ms: number;
}

export interface Sums {
  planned: number;
  paid: number;
  /** Below zero when overspent. */
  remaining: number;
}

export interface BudgetLine<Item = Planned, Payment = Paid> extends Sums {
  item: Item;
  payments: Payment[];
}

export interface Slice {
  category: BudgetCategory | 'rest';
  paid: number;
}

function sum(amounts: number[]): number {
  return amounts.reduce((total, next) => total + next, 0);
}

function sums(planned: number, paid: number): Sums {
  return { planned, paid, remaining: planned - paid };
}

/** Each item with its payments, oldest first, in order of category and then of name. */
export function budgetLines<Item extends Planned, Payment extends Paid>(
  items: Item[],
  payments: Payment[],
): BudgetLine<Item, Payment>[] {
  const byItem = new Map(items.map(({ id }): [string, Payment[]] => [id, []]));
  const oldestFirst = [...payments].sort(
    (first, second) =>
      first.paid_on.localeCompare(second.paid_on) || first.edited_ms - second.edited_ms,
  );
  for (const payment of oldestFirst) byItem.get(payment.budget_item_id)?.push(payment);

  const rank = ({ category }: Item): number => BUDGET_CATEGORIES.indexOf(category);
  return [...items]
    .sort((first, second) => rank(first) - rank(second) || first.label.localeCompare(second.label))
    .map((item) => {
      const own = byItem.get(item.id) ?? [];
      return {
        item,
        payments: own,
        ...sums(item.planned_jmd, sum(own.map(({ amount_jmd }) => amount_jmd))),
      };
    });
}

export function budgetTotals(lines: Sums[]): Sums {
  return sums(sum(lines.map(({ planned }) => planned)), sum(lines.map(({ paid }) => paid)));
}

/** Spending by category, largest first. Past `most` slices, the smallest share the last one. */
export function spendingSlices(lines: BudgetLine[], most: number): Slice[] {
  const slices = BUDGET_CATEGORIES.map((category) => ({
    category,
    paid: budgetTotals(lines.filter(({ item }) => item.category === category)).paid,
  }))
    .filter(({ paid }) => paid > 0)
    .sort((first, second) => second.paid - first.paid);
  if (slices.length <= most) return slices;
  const rest = sum(slices.slice(most - 1).map(({ paid }) => paid));
  return [...slices.slice(0, most - 1), { category: 'rest', paid: rest }];
}

/** Null with nothing planned. Rounding never says 0 once something is paid, nor 100 too soon. */
export function percentPaid({ planned, paid }: Sums): number | null {
  if (planned === 0) return null;
  const percent = Math.round((paid / planned) * 100);
  return paid > 0 && paid < planned ? Math.min(Math.max(percent, 1), 99) : percent;
}
