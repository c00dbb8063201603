import fc from 'fast-check';
import { formatMoney, formatShortMoney, MAX_AMOUNT, parseAmount } from './money';

test.each([
  '275000',
  '275,000',
  '275 000',
  '275\u00a0000',
  'J$275,000',
  '$275,000.00',
  'JMD 275000',
  '275000 jmd',
  ' 275K ',
  '0.275m',
])('reads %j as 275,000', (typed) => expect(parseAmount(typed)).toEqual({ amount: 275_000 }));

test.each([
  ['', 'amount_required'],
  ['2500.75', 'amount_cents'],
  ['1.2345k', 'amount_cents'],
  ['318,45', 'amount_ambiguous'],
  ['2.500', 'amount_ambiguous'],
  ['2.000', 'amount_ambiguous'],
  ['1,5m', 'amount_ambiguous'],
  ['US$750', 'amount_foreign'],
  ['£40', 'amount_foreign'],
  ['-8', 'amount_negative'],
  ['-J$8', 'amount_negative'],
  ['2e6', 'amount_unreadable'],
  ['lots', 'amount_unreadable'],
  ['2,000,000,001', 'amount_too_large'],
])('refuses %j as %s', (typed, problem) => expect(parseAmount(typed)).toEqual({ problem }));

test('reads back every amount that it shows', () => {
  fc.assert(
    fc.property(fc.nat(MAX_AMOUNT), (amount) =>
      expect(parseAmount(formatMoney(amount))).toEqual({ amount }),
    ),
  );
});

test('always names the currency', () => {
  expect([0, 1_500_000, -10_000].map(formatMoney)).toEqual(['J$0', 'J$1,500,000', '−J$10,000']);
});

test('whatever is typed gives whole dollars in range, or a problem', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0011259,. $km-J'), maxLength: 12 });
  fc.assert(
    fc.property(typed, (text) => {
      const { amount, problem } = parseAmount(text);
      return !!problem || (Number.isInteger(amount) && amount >= 0 && amount <= MAX_AMOUNT);
    }),
  );
});

test('thousands and millions are read to the dollar', () => {
  fc.assert(
    fc.property(fc.nat(MAX_AMOUNT), (amount) => {
      expect(parseAmount(`${(amount / 1e3).toFixed(3)}k`)).toEqual({ amount });
      expect(parseAmount(`${(amount / 1e6).toFixed(6)}m`)).toEqual({ amount });
    }),
  );
});

test('a short amount fits a tile, and is at most a hundredth under the real one', () => {
  expect([0, 999, 620_000, 999_999, 1_150_000, MAX_AMOUNT].map(formatShortMoney)).toEqual([
    'J$0',
    'J$999',
    'J$620k',
    'J$999k',
    'J$1.15m',
    'J$2bn',
  ]);
  fc.assert(
    fc.property(fc.oneof(fc.nat(99_999), fc.nat(999_999_999)), (real) => {
      const short = formatShortMoney(real);
      const { amount } = parseAmount(short);
      return short.length <= 7 && amount <= real && amount >= real * 0.99;
    }),
  );
});
