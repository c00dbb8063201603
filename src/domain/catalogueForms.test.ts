import fc from 'fast-check';
import { catalogueForms } from './catalogueForms';
import { fitWithin } from './photos';
import { picturesIn, withoutPictures, withPictures } from './postPictures';
import { instagram, website } from './webAddresses';

function read(rule, typed) {
  const { data, error } = rule.safeParse(typed);
  return error ? error.issues[0].message : data;
}

const { stock, options } = catalogueForms.products.shape;

test.each([
  [' example.com/a?b ', 'https://example.com/a?b', website],
  ['http://www.example.com', 'http://www.example.com', website],
  ['javascript:alert(1)', 'website_invalid', website],
  ['me@example.com', 'website_invalid', website],
  ['@pimento.hill', 'pimento.hill', instagram],
  ['https://www.instagram.com/pimento_hill/?igsh=1', 'pimento_hill', instagram],
  ['Pimento Hill', 'instagram_invalid', instagram],
  ['1,200', 1200, stock],
  ['1,5', 'stock_invalid', stock],
  ['-1', 'stock_invalid', stock],
  ['S\r\n\n Ivory, long \nS', ['S', 'Ivory, long'], options],
])('%j reads as %j', (typed, result, rule) => {
  expect(read(rule, typed)).toEqual(result);
});

test('a photo shrinks to the limit, and never grows or vanishes', () => {
  const side = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const fitted = Object.values(fitWithin({ width, height }, 2048));
      expect(Math.max(...fitted)).toBe(Math.min(2048, Math.max(width, height)));
      expect(Math.min(...fitted)).toBeGreaterThan(0);
    }),
  );
});

test("a picture goes under the cursor's line, and comes out with its description", () => {
  const placed = withPictures('One two\n\nThree', ['posts/a.webp'], 2);
  expect(placed).toBe('One two\n\n![](posts/a.webp)\n\nThree');
  const described = placed.replace('[]', '[A cake]');
  expect(picturesIn(described)).toEqual(['posts/a.webp']);
  expect(withoutPictures(described, ['posts/a.webp'])).toBe('One two\n\nThree');
});
