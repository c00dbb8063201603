import { findPlace } from '../parishes';
import { layOut } from './layout';
import { readRows } from './reader';
import { vendorList } from './vendorList';

function read(text, known) {
  const kind = vendorList(known);
  const { rows, problems } = readRows(kind, layOut(kind, text));
  return [...rows.map(({ row }) => row), ...problems.map(({ code }) => code.split(':')[0])];
}

test.each([
  'Name,Category,Parish,Price from,Price to\nSweet Sop,cake,St James,20000,90000',
  'Suppliers 2027\nMax price (J$);Name;Company;Type;Town;Starting price\n"J$90,000.00";Pat;Sweet Sop;Bakery;MoBay;20k\n90000;;Total;;;20000',
  "Vendor\tServices\tAddress\tPrice range (J$ '000)\nSweet Sop\tWedding cakes\t4 Manchester Road, Montego Bay, Jamaica\t20 – 90",
  'name,category,parish,priceMinJMD,priceMaxJMD\nSweet Sop,cake,St James,20000,90000',
  'Sweet Sop\tCakes\tst.james\t20k\t90k',
])('one vendor, however it is kept: %j', (text) => {
  expect(read(text)).toMatchObject([
    {
      name: 'Sweet Sop',
      category: 'cake',
      parish: 'St James',
      price_min_jmd: 20_000,
      price_max_jmd: 90_000,
    },
  ]);
});

test.each([
  ["Saint Ann's Bay", ['St Ann']],
  ['Sav-la-Mar', ['Westmoreland']],
  ['TRELAWNEY', ['Trelawny']],
  ['Kgn 5', ['Kingston']],
  ['New Kingston', ['St Andrew']],
  ['Half-Way-Tree, Kingston 10', ['St Andrew']],
  ['Negril', ['Hanover', 'Westmoreland']],
  ['Negril (Westmorland)', ['Westmoreland']],
  ['Kingston & St Andrew', ['Kingston', 'St Andrew']],
  ['Portland, Oregon', []],
])('%s is in %j', (typed, parishes) => {
  expect(findPlace(typed).parishes).toEqual(parishes);
});

test.each([
  [
    'DJ,Porti,from 40k',
    { category: 'music', town: 'Port Antonio', price_min_jmd: 40_000, price_max_jmd: null },
  ],
  [
    'Marriage Officer,Lucea,up to 30k',
    { category: 'minister', price_min_jmd: null, price_max_jmd: 30_000 },
  ],
  ['Hair & Make-up,Lucea,On request', { category: 'makeup', price_min_jmd: null }],
  ['DJ,Lucea,Starts at 40k', { price_min_jmd: 40_000 }],
  ['DJ,Lucea,40K & up', { price_min_jmd: 40_000 }],
  ['Cakes & Catering,Lucea,', 'cell_two_categories'],
  ['Fireworks,Lucea,', 'cell_category'],
  ['DJ,Negril,', 'cell_two_parishes'],
  ['DJ,Lucea,25-150k', 'cell_amount_ambiguous'],
  ['DJ,Lucea,US$500', 'cell_amount_foreign'],
  ['DJ,Lucea,90k to 40k', 'row_prices_reversed'],
  ['DJ,Lucea,40,000', 'row_too_wide'],
])('the row %s', (cells, expected) => {
  expect(read(`Name,Category,Location,Price\nOne Drop,${cells}`)).toMatchObject([expected]);
});

test('prices under a heading in another currency are refused', () => {
  expect(read('Name,Category,Parish,Price from (USD)\nOne Drop,DJ,Hanover,500')).toEqual([
    'cell_amount_foreign',
  ]);
});

test('a second table has its own currency, and clears nothing that it has no column for', () => {
  const known = [{ name: 'Two Step', parish: 'Hanover' }];
  const first = 'Name,Category,Parish,Price from,Phone\nOne Drop,DJ,Hanover,40k,555-0101';
  const second = 'Parish,Name,Price from (USD)\nHanover,Two Step,\nHanover,two step,500';
  expect(read(`${first}\n\n${second}`, known).slice(1)).toEqual([
    { name: 'Two Step', parish: 'Hanover', price_min_jmd: null },
    'cell_amount_foreign',
  ]);
});

test('a currency column refuses only the rows priced in another', () => {
  expect(
    read(
      'Name,Service offered,Parish,Low end,Currency\nOne Drop,DJ,Hanover,500,USD\nTwo Step,DJ,Hanover,40k,JMD',
    ),
  ).toMatchObject([{ price_min_jmd: 40_000 }, 'cell_amount_foreign']);
});

test('a repeat holds only what the list has columns for', () => {
  const known = [
    { name: 'Café Irie', parish: 'Hanover', price_min_jmd: 10, price_max_jmd: 50_000 },
  ];
  expect(read('Name,Parish,From,Phone\ncafe  irie,Hanover,20k,', known)).toEqual([
    { name: 'Café Irie', parish: 'Hanover', price_min_jmd: 20_000, phone: null },
  ]);
  expect(read('Name,Parish,From\nCafe Irie,Hanover,60k\nCafe Irie,Portland,1k', known)).toEqual([
    'row_price_passes_saved',
    'cell_no_category',
  ]);
});
