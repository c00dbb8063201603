import { parseAmount } from '../money';
import { findPlace } from '../parishes';
import { looksLikeEmail, mostly } from './cells';
import type { HeadingRule, ListField } from './kind';
import { categoriesIn } from './vendorCells';

const PRICE = '(prices?|pricing|costs?|rates?|fees?|packages?)';
const UNIT = '( in)?( (jmd?|ja?|usd?))?( 000s?| thousands)?';

function priceHeading(ends: string): RegExp {
  return new RegExp(`^(${PRICE} ?)?(${ends})( ?${PRICE})?${UNIT}$`);
}

const arePlaces = mostly((cell) => findPlace(cell).parishes.length);
// Seven bare digits could as well be a price.
const arePhones = mostly((cell) => /^[+(\d][\d ()-]*[ -]\d{4}$|^\+?\d{10,}$/.test(cell));
const arePrices = mostly((cell) => 'amount' in parseAmount(cell) && !/^\d{1,3}$/.test(cell));

export const VENDOR_HEADINGS: HeadingRule[] = [
  [
    'name',
    /^(business|company|vendor|supplier|trading|(service )?provider)s?( ?name)?$|^name of (the )?(business|company|vendor|supplier)$/,
  ],
  ['name', /^(full )?names?$/],
  ['category', /^((vendor|business|service|main) )?categor(y|ies)$/],
  [
    'category',
    /^((vendor|business|service) )?(type|kind)( of (vendor|business|service))?$|^(services?( offered| provided)?|trade|speciali?ty)$/,
  ],
  ['parish', /^parish(es| name)?$/],
  [
    'parish',
    /^(location|region|area|place|where|based( in)?|located in|(town|city|location) parish|parish (town|area|location))$/,
  ],
  ['town', /^(town|city|district|community|town city|city town|location|area)$/],
  ['parish', /^((business|street|full) )?address$/, arePlaces],
  ['priceMin', priceHeading('from|min|minimum|low( end)?|lowest|start(s|ing)?( at| from)?')],
  ['priceMax', priceHeading('to|up to|max|maximum|high( end)?|highest|top')],
  ['priceRange', new RegExp(`^${PRICE}( range)?${UNIT}$`)],
  ['currency', /^(price )?(currency|ccy)$/],
  [
    'description',
    /^((short|business|vendor) )?(description|desc|about( us)?|bio|summary|blurb|details)$/,
  ],
  ['whatsapp', /^whats ?app( number| no)?$/],
  [
    'phone',
    /^((business|contact|office) )?((tele|cell ?|mobile )?phone|tel|mobile|cell)( number| no| whats ?app)?( \d)?$/,
  ],
  ['email', /^((business|contact) )?e ?mail( address)?$/],
  ['website', /^(web ?site|web|site|url|web ?page)( address| url| link)?$/],
  ['instagram', /^(instagram|insta|ig)( handle| name| url| link)?$/],
  ['phone', /^(contact( number| no)?|number)$/, arePhones],
  ['email', /^contact$/, mostly(looksLikeEmail)],
];

/** In order: each takes the first column left that fits. */
const CONTENTS: [ListField, (samples: string[]) => boolean][] = [
  ['email', mostly(looksLikeEmail)],
  ['instagram', mostly((cell) => /^@|instagram\.com/i.test(cell))],
  ['website', mostly((cell) => /^(https?:|www\.)/i.test(cell))],
  ['phone', arePhones],
  ['priceMin', arePrices],
  ['priceMax', arePrices],
  ['priceRange', mostly((cell) => /^\D{0,4}\d[\d,.km]* ?([-–]|to) ?\D{0,4}\d/i.test(cell))],
  ['parish', arePlaces],
  ['category', mostly((cell) => !cell.includes(' ') && categoriesIn(cell).length)],
  ['name', mostly((cell) => /\p{L}/u.test(cell))],
  ['description', mostly((cell) => cell.split(' ').length > 2)],
];

export function guessVendorFields(columns: string[][]): (ListField | null)[] {
  const fields = columns.map((): ListField | null => null);
  for (const [field, holds] of CONTENTS) {
    const found = columns.findIndex((samples, index) => !fields[index] && holds(samples));
    if (found >= 0) fields[found] = field;
  }
  return fields;
}
