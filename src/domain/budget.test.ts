import fc from 'fast-check';
import {
  BUDGET_CATEGORIES,
  budgetLines,
  budgetTotals,
  paymentForm,
  percentPaid,
  spendingSlices,
} from './budget';
import { MAX_AMOUNT } from './money';

const budgets = fc
  .array(
    fc.record({
      category: fc.constantFrom(...BUDGET_CATEGORIES),
      label: fc.string(),
      planned_jmd: fc.nat(MAX_AMOUNT),
      amounts: fc.array(fc.integer({ min: 1, max: MAX_AMOUNT })),
    }),
    { maxLength: 20, size: 'max' },
  )
  .map((drafts) => {
    const items = drafts.map((draft, index) => ({ ...draft, id: String(index) }));
    const payments = items.flatMap(({ id, amounts }) =>
      amounts.map((amount_jmd) => ({
        budget_item_id: id,
        amount_jmd,
        paid_on: `2027-01-1${amount_jmd % 10}`,
        edited_ms: 0,
      })),
    );
    return { items, lines: budgetLines(items, payments) };
  });

const exactSum = (amounts) => Number(amounts.reduce((sum, next) => sum + BigInt(next), 0n));

test('what remains is all that is planned less all that is paid, for each item and in all', () => {
  fc.assert(
    fc.property(budgets, ({ items, lines }) => {
      const planned = exactSum(items.map(({ planned_jmd }) => planned_jmd));
      const paid = exactSum(items.flatMap(({ amounts }) => amounts));
      expect(budgetTotals(lines)).toEqual({ planned, paid, remaining: planned - paid });
      for (const { item, remaining, payments } of lines) {
        expect(remaining).toBe(item.planned_jmd - exactSum(item.amounts));
        const days = payments.map(({ paid_on }) => paid_on);
        expect(days).toEqual([...days].sort());
      }
    }),
  );
});

test('the slices are few, name each category once, and add up to what is paid', () => {
  fc.assert(
    fc.property(budgets, ({ lines }) => {
      const slices = spendingSlices(lines, 6);
      expect(slices.length).toBeLessThanOrEqual(6);
      expect(new Set(slices.map(({ category }) => category)).size).toBe(slices.length);
      expect(exactSum(slices.map(({ paid }) => paid))).toBe(budgetTotals(lines).paid);
    }),
  );
});

test.each([
  [0, 5, null],
  [1000, 0, 0],
  [1000, 1, 1],
  [1500, 620, 41],
  [1000, 999, 99],
  [1000, 1000, 100],
  [100, 110, 110],
])('of %i planned, %i paid is %s per cent', (planned, paid, percent) =>
  expect(percentPaid({ planned, paid })).toBe(percent),
);

test.each([
  ['0', 'payment_zero'],
  ['', 'amount_required'],
  ['-5', 'amount_negative'],
])('a payment of %j is refused as %s', (amount_jmd, problem) => {
  const { error } = paymentForm.safeParse({ amount_jmd, paid_on: '2027-01-07', note: '' });
  expect(error.issues[0].message).toBe(problem);
});
