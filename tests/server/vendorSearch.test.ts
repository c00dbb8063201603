import fc from 'fast-check';
import { VENDOR_SORTS } from '@/domain/vendorSearch';
import { daysFromNow, newStaff, sql, visitor } from '../support/backend';
import { addVendor } from '../support/catalogue';
import { newMark } from '../support/directory';

const nobody = visitor();
const search = async (args, api = nobody) =>
  (await api.rpc('search_vendors', args).throwOnError()).data;
const namesFor = async (args, api) => (await search(args, api)).map(({ name }) => name);

describe('what people type', () => {
  const mark = newMark();
  const [decor, oven, lens, sands, cliffs, sounds] = [
    '100% Irie, "Décor" (Ja)',
    'Dawn’s Oven',
    'Firefly Lens',
    'Seaglass Sands',
    'West End Cliffs',
    'Yard Sounds',
  ];
  beforeAll(() =>
    Promise.all(
      [
        [decor, 'decor', 'St Ann', 'Ocho Rios'],
        [oven, 'cake', 'St James', null],
        [lens, 'photographer', 'St Andrew', 'Liguanea', 'Photos and video.'],
        [sands, 'venue', 'Hanover', null],
        [cliffs, 'venue', 'Westmoreland', 'Negril'],
        [sounds, 'music', 'Kingston', null, 'Saxophone, an MC, then dancehall after the cake.'],
      ].map(([name, category, parish, town, about = '']) =>
        addVendor({ name, category, parish, town, description: `${mark} ${about}` }),
      ),
    ),
  );

  test.each([
    ['cake in MoBay', [oven]],
    ['wedding cakes', [oven]],
    ['bakery near mobey', [oven]],
    ["dawn's", [oven]],
    ['fotographer', [lens]],
    ['fotog', [lens]],
    ['firelfy', [lens]],
    ['Firefly Lenz', [lens]],
    ['DECOR', [decor]],
    ['Saint Ann', [decor]],
    ['st. ann', [decor]],
    ['ochi', [decor]],
    ['100% irie, "décor" (', [decor]],
    ['Negril', [sands, cliffs]],
    ['Westmorland', [cliffs]],
    ['Kingston', [lens, sounds]],
    ['dj kgn', [sounds]],
    ['saxophones', [sounds]],
    ['cake in Negril', []],
    ['mi want a cake fi mi weding', [oven]],
    ['cheap photographer near Kingston 6', [lens]],
    ['best venue in Negril area', [sands, cliffs]],
    ['sound system', [sounds]],
    ['selecta', [sounds]],
    ['emcee', [sounds]],
    ['vidiographer', [lens]],
    ['hairdresser', []],
  ])('%s', async (typed, names) => {
    expect((await namesFor({ typed: `${mark} ${typed}` })).sort()).toEqual(names);
  });

  test('a town comes before the rest of its parishes', async () => {
    const name = newMark();
    await addVendor({ name, parish: 'Hanover', avg_rating: 4, review_count: 1 });
    await addVendor({ name, parish: 'Westmoreland', town: 'Negril' });
    const found = await search({ typed: `${name} negril` });
    expect(found.map(({ parish }) => parish)).toEqual(['Westmoreland', 'Hanover']);
  });

  test('a word of praise still narrows a search where it is in a name', async () => {
    const town = newMark();
    for (const name of ['Good Hope Lawn', 'Hope Lawn']) await addVendor({ name, town });
    expect(await namesFor({ typed: `good hope ${town}` })).toEqual(['Good Hope Lawn']);
  });

  test.each(['%', ',', '(', '"', '_', '\\', '*', '!', '|', ':'])('%s is text', async (typed) => {
    const names = await namesFor({ typed, take: 100 });
    expect(names.filter((name) => !name.includes(typed))).toEqual([]);
    expect(names.includes(decor)).toBe(decor.includes(typed));
  });

  test('no text makes a search fail', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.string({ maxLength: 150, size: 'max' }), fc.string({ unit: 'grapheme' })),
        async (typed) => {
          expect((await nobody.rpc('search_vendors', { typed })).error).toBeNull();
        },
      ),
      { seed: 876, numRuns: 100 },
    );
  });
});

test('a search follows renaming, unpublishing and deleting, even for staff', async () => {
  const { api } = await newStaff();
  const [before, after] = [newMark(), newMark()];
  const { id } = await addVendor({ name: before });
  const change = (columns) => api.from('vendors').update(columns).eq('id', id).throwOnError();
  await change({ name: after });
  expect(await namesFor({ typed: before })).toEqual([]);
  await change({ published: false });
  expect(await namesFor({ typed: after }, api)).toEqual([]);
  await change({ published: true });
  expect(await namesFor({ typed: after })).toEqual([after]);
  await api.from('vendors').delete().eq('id', id).throwOnError();
  expect(await namesFor({ typed: after })).toEqual([]);
});

test('filters narrow a search, and only a running deal counts', async () => {
  const typed = newMark();
  for (const [name, from, to, published, columns] of [
    ['Ends today', -3, 0, true, {}],
    ['Ended', -3, -1, true, { category: 'cake' }],
    ['Future', 1, 5, true, { parish: 'St Mary' }],
    ['Draft', -3, 5, false, {}],
  ]) {
    const { id } = await addVendor({ name, town: typed, ...columns });
    await sql`insert into deals ${sql({ vendor_id: id, title: name, starts_at: daysFromNow(from), ends_at: daysFromNow(to), published })}`;
  }
  expect(await search({ typed, with_deal: true })).toMatchObject([
    { name: 'Ends today', has_deal: true, total: 1 },
  ]);
  expect(await search({ typed, in_category: 'cake' })).toMatchObject([
    { name: 'Ended', has_deal: false },
  ]);
  expect(await namesFor({ typed, in_parish: 'St Mary' })).toEqual(['Future']);
  await sql`delete from vendors where town = ${typed}`;
});

test.each(VENDOR_SORTS)(
  'paging by %s keeps order and skips nobody, though vendors leave on the way',
  async (sort) => {
    const typed = newMark();
    await sql`insert into vendors (name, category, parish, town, price_min_jmd, avg_rating, review_count, published)
    select 'Tent ' || n, 'decor', 'Hanover', ${typed}, nullif(n % 4, 3) * 1000, 3 + n % 3, 2, true from generate_series(1, 30) n`;
    const seen = await search({ typed, sort, take: 7 });
    expect(seen[0].total).toBe(30);
    for (let page = seen; page.length > 0; seen.push(...page)) {
      const { id, rank } = page.at(-1);
      await sql`delete from vendors where id = ${id}`;
      page = await search({ typed, sort, take: 7, after_rank: rank, after_id: id });
    }
    expect([seen.length, new Set(seen.map(({ id }) => id)).size]).toEqual([30, 30]);
    const keys = seen.map(({ avg_rating, price_min_jmd: price }) => {
      if (!sort.startsWith('price')) return -avg_rating;
      return price === null ? 1e9 : sort === 'priceLow' ? price : 1 - price;
    });
    expect(keys).toEqual([...keys].sort((first, second) => first - second));
    await sql`delete from vendors where town = ${typed}`;
  },
);
