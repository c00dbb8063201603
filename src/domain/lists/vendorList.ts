import { findPlace } from '../parishes';
import { Problem } from '../problem';
import { instagram, website } from '../webAddresses';
import {
  badCell,
  nameKey,
  oneLine,
  readEmail,
  readName,
  readOptional,
  readPhone,
  readText,
  saysNothing,
} from './cells';
import { VENDOR_FIELDS, type Cells, type ListKind } from './kind';
import { readCategory, readPrice, readPriceRange, type ListedCategory } from './vendorCells';
import { guessVendorFields, VENDOR_HEADINGS } from './vendorColumns';

export const VENDORS_PER_CALL = 250;

export type KnownVendor = {
  name: string;
  parish: string;
  price_min_jmd?: number | null;
  price_max_jmd?: number | null;
};

/** What the list has no column for is undefined, and an import leaves it alone. */
export type ListedVendor = KnownVendor & {
  category?: ListedCategory;
  description?: string;
} & Partial<
    Record<'town' | 'phone' | 'whatsapp' | 'email' | 'website' | 'instagram', string | null>
  >;

function keyOf({ name, parish }: KnownVendor): string {
  return `${nameKey(name)}\n${parish}`;
}

function ifListed<Value>(
  cell: string | undefined,
  read: (cell: string) => Value,
): Value | undefined {
  return cell === undefined ? undefined : read(cell);
}

function readPlace(cells: Cells): Pick<ListedVendor, 'parish' | 'town'> {
  const typed = cells.parish || cells.town;
  if (!typed) throw new Problem('cell_no_parish');
  const place = findPlace(typed);
  const [parish, another] = place.parishes;
  if (!parish || another) throw badCell(another ? 'cell_two_parishes' : 'cell_parish', typed);
  if (!cells.town) return { parish, town: place.town ?? ifListed(cells.town, () => null) };
  return { parish, town: findPlace(cells.town).town ?? readText(oneLine(cells.town), 80) };
}

function isOurCurrency(cell = ''): boolean {
  return saysNothing(cell) || /^(jmd?|ja?|jamaican( dollars?)?)? ?\$?$/i.test(cell);
}

function readPrices(cells: Cells, headings: Cells): (number | null | undefined)[] {
  const { priceMin, priceMax, priceRange } = cells;
  if (priceRange !== undefined && !priceMin) {
    const [min, max] = readPriceRange(priceRange, headings.priceRange);
    return [min, priceMax ? readPrice(priceMax, headings.priceMax) : max];
  }
  return [
    ifListed(priceMin, (cell) => readPrice(cell, headings.priceMin)),
    ifListed(priceMax, (cell) => readPrice(cell, headings.priceMax)),
  ];
}

function readVendor(cells: Cells, headings: Cells, known: Map<string, KnownVendor>): ListedVendor {
  const identity = { name: readName(cells.name ?? ''), ...readPlace(cells) };
  const existing = known.get(keyOf(identity));
  const category = existing && !cells.category ? undefined : readCategory(cells.category);

  const prices = readPrices(cells, headings);
  if (prices.some(Boolean) && !isOurCurrency(cells.currency))
    throw badCell('cell_amount_foreign', `${cells.currency} ${prices.find(Boolean)}`);
  const [lowest = existing?.price_min_jmd, highest = existing?.price_max_jmd] = prices;
  if ((lowest ?? 0) > (highest ?? Infinity))
    throw new Problem(
      prices.includes(undefined) ? 'row_price_passes_saved' : 'row_prices_reversed',
    );

  return {
    ...identity,
    // The server finds the vendor by this, so it is spelled as the directory spells it.
    name: existing?.name ?? identity.name,
    category,
    price_min_jmd: prices[0],
    price_max_jmd: prices[1],
    description: ifListed(cells.description, (cell) => readText(cell, 4000)),
    phone: ifListed(cells.phone, readPhone),
    whatsapp: ifListed(cells.whatsapp, (cell) =>
      readPhone(/^(y|yes|same)$/i.test(cell) ? cells.phone || cell : cell),
    ),
    email: ifListed(cells.email, readEmail),
    website: ifListed(cells.website, (cell) => readOptional(website, cell, 'cell_website')),
    instagram: ifListed(cells.instagram, (cell) => readOptional(instagram, cell, 'cell_instagram')),
  };
}

/** How to read a vendor list for a directory that already holds `vendors`. */
export function vendorList(vendors: KnownVendor[] = []): ListKind<ListedVendor> {
  const known = new Map(vendors.map((vendor) => [keyOf(vendor), vendor]));
  return {
    maxMegabytes: 10,
    maxRows: 10_000,
    fields: VENDOR_FIELDS,
    headings: VENDOR_HEADINGS,
    guessFields: guessVendorFields,
    readRow: (cells, headings) => readVendor(cells, headings, known),
    keyOf,
    isKnown: (key) => known.has(key),
  };
}
