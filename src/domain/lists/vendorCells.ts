import { parseAmount } from '../money';
import { Problem } from '../problem';
import { badCell, oneLine, readText, saysNothing, wordsOf } from './cells';

const CATEGORY_WORDS = {
  venue: /\b(venues?|hotels?|resorts?|villas?|halls?|great houses?|locations?)\b/,
  catering: /\b(cater(ing|ers?)?|food|chefs?)\b/,
  music:
    /\b(music(ians?)?|d ?js?|disc jockeys?|(steel ?)?bands?|singers?|sound systems?|selectors?|steel ?pan|entertainment)\b/,
  cake: /\b((cup)?cakes?|baker(s|y|ies)?|pastr(y|ies)|desserts?)\b/,
  decor: /\b(decor(ations?|ators?|ating)?|draping)\b/,
  makeup: /\b(make ?up|muas?|beauty|beauticians?|hair)\b/,
  planner: /\b(plann(ers?|ing)|co ?ordinat(ors?|ion))\b/,
  minister: /\b(ministers?|marriage officers?|officiants?|pastors?|priests?|celebrants?|clergy)\b/,
  florist: /\b(florists?|florals?|flowers?|bouquets?)\b/,
  photographer: /\b(photo|video)(s|graphy|graphers?)?\b/,
  other: /^(others?|misc|miscellaneous)( services?)?$/,
};
const ON_REQUEST =
  /^(poa|varies|negotiable|(price )?(up)?on request|(call|ask|contact)( us| for \D+)?|quote)$/i;

export type ListedCategory = keyof typeof CATEGORY_WORDS;

export function categoriesIn(cell: string): ListedCategory[] {
  const words = wordsOf(cell);
  return (Object.keys(CATEGORY_WORDS) as ListedCategory[]).filter((category) =>
    CATEGORY_WORDS[category].test(words),
  );
}

export function readCategory(cell = ''): ListedCategory {
  if (!cell) throw new Problem('cell_no_category');
  const [category, another] = categoriesIn(cell);
  if (!category || another) throw badCell(another ? 'cell_two_categories' : 'cell_category', cell);
  return category;
}

/** A heading may give the currency or the scale of the bare numbers under it. */
export function readPrice(cell: string, heading = ''): number | null {
  if ((cell !== '0' && saysNothing(cell)) || ON_REQUEST.test(cell)) return null;
  if (/\b(us|usd|cad|gbp|eur)\b|[£€]/i.test(heading.replaceAll('_', ' ')) && !/j/i.test(cell))
    throw badCell('cell_amount_foreign', `${heading}: ${cell}`);
  const inThousands = /thousands|000|\b[k]\)/i.test(heading) && /\d$/.test(cell);
  const parsed = parseAmount(readText(cell, 40) + (inThousands ? 'k' : ''));
  if ('amount' in parsed) return parsed.amount;
  const isExplained = ['amount_foreign', 'amount_ambiguous', 'amount_cents'].includes(
    parsed.problem,
  );
  throw badCell(isExplained ? `cell_${parsed.problem}` : 'cell_amount', cell);
}

/** "25k – 150k", "from 25k", "25k+" or "up to 150k". A lone price is where prices start. */
export function readPriceRange(cell: string, heading?: string): (number | null)[] {
  if (saysNothing(cell)) return [null, null];
  const range = readText(oneLine(cell), 80).replace(
    /^(from|start(s|ing) (at|from)) |\+$| (and|&) up$/gi,
    '',
  );
  const [, upTo] = /^(?:up to|under|max) (.+)/i.exec(range) ?? [];
  if (upTo) return [null, readPrice(upTo, heading)];

  const [, from = range, to = ''] = /^(.+?) ?(?:[-–—]| to ) ?(.+)$/i.exec(range) ?? [];
  // "25-150k" may start at 25 or at 25,000.
  if (/^\D*\d{1,3}(\.\d+)?$/.test(from) && /[km]$|,\d{3}$/i.test(to))
    throw badCell('cell_amount_ambiguous', cell);
  return [readPrice(from, heading), readPrice(to, heading)];
}
