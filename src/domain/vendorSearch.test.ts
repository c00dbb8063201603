import fc from 'fast-check';
import { parseAmount } from './money';
import { shortPrice } from './vendorSearch';

test('a short price is never rounded', () => {
  expect([0, 12_500, 250_000, 250_001, 1_250_000].map(shortPrice)).toEqual([
    'J$0',
    'J$12.5k',
    'J$250k',
    'J$250,001',
    'J$1.25m',
  ]);
  fc.assert(
    fc.property(fc.nat(2000), fc.nat(6), (digits, zeros) => {
      const amount = digits * 10 ** zeros;
      expect(parseAmount(shortPrice(amount))).toEqual({ amount });
    }),
  );
});
