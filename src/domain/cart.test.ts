import fc from 'fast-check';
import { lineOf, reconcile, unitsIn, withAdded, without } from './cart';

const robe = {
  id: 'robe',
  name: 'Robe',
  price_jmd: 4500,
  options: ['S', 'M', 'L'],
  available: 500,
  photo_urls: [],
};

test('a cart is cut to the stock that its options share, and says so only when it changes', () => {
  const quantities = fc.array(fc.integer({ min: 1, max: 6 }), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(
      quantities,
      fc.nat(12),
      fc.constantFrom(4500, 5000),
      (wanted, available, price_jmd) => {
        const held = wanted.map((qty, index) => lineOf(robe, robe.options[index], qty));
        const shop = [{ ...robe, available, price_jmd }];
        const { lines, changes } = reconcile(held, shop);
        expect(unitsIn(lines)).toBe(Math.min(unitsIn(held), available));
        expect(changes.length > 0).toBe(unitsIn(held) > available || price_jmd !== 4500);
        expect(reconcile(lines, shop)).toEqual({ lines, changes: [] });
      },
    ),
  );
});

test('a product or an option that is no longer sold leaves the cart by name', () => {
  const held = [lineOf(robe, 'S', 1), lineOf(robe, 'M', 1)];
  expect(reconcile(held, [])).toEqual({ lines: [], changes: [{ kind: 'gone', name: 'Robe' }] });
  expect(reconcile(held, [{ ...robe, options: ['M'] }])).toEqual({
    lines: [held[1]],
    changes: [{ kind: 'gone', name: 'Robe (S)' }],
  });
});

test('what was added after checkout stays when the order is paid', () => {
  const ordered = [lineOf(robe, 'S', 2), lineOf(robe, 'M', 1)];
  expect(without(withAdded(ordered, lineOf(robe, 'S', 1)), ordered)).toEqual([
    lineOf(robe, 'S', 1),
  ]);
});

test('a cart takes no more than the stock, or than one order holds', () => {
  const full = Array.from({ length: 20 }, (_, size) => lineOf(robe, String(size), 10));
  expect(() => withAdded(full, lineOf({ ...robe, available: 200 }, '0', 1))).toThrow(
    'beyond_stock:200',
  );
  expect(() => withAdded(full, lineOf(robe, 'S', 1))).toThrow('too_many_lines:20');
  expect(() => withAdded(full, lineOf(robe, '0', 1))).toThrow('too_many_units:200');
});
