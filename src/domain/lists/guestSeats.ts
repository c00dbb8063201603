// How many people a row invites.
import { MAX_ALLOWANCE } from '../invitation';
import { badCell, saysNothing } from './cells';
import type { Cells } from './kind';

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten'.split(' ');
const DESCRIPTION = /\((?![+&])[^()]*\)|( [-–—] |, (?!wife|husband)\p{Ll}| (of|from) ).*/gu;
const AND = /[&+]| (?:and|'?n'?|with|plus) | w\/|\/(?=mrs)|, (?=wife|husband)/i;
const UNCOUNTED = /\b(family|fam|kids|children|sons|daughters|friends|guests|others)$|['’]s /i;
const PAIR = /\b(grand)?parents$|^the \S+s$/i;
const TITLE = /^(mrs?|ms|miss|dr|rev|jr|sr|jnr|snr|md|jp)\.?$/i;

export function readCount(cell = ''): number | null {
  if (cell !== '0' && saysNothing(cell)) return null;
  const [, digits] =
    /^(\d{1,4})(?:[.,]00?)?(?: (?:people|persons?|guests?|seats?|pax))?$/i.exec(cell) ?? [];
  const count = digits ? Number(digits) : NUMBER_WORDS.indexOf(cell.toLowerCase());
  if (count < 0) throw badCell('cell_count', cell);
  return count;
}

/** The cell holds a count, a yes or no, or the companion's name. */
function withCompanions(named: number, cell = ''): number {
  if (/\?|^(maybe|perhaps|possibly|not sure|unsure|pending|tb[acd])$/i.test(cell))
    throw badCell('cell_plus_one', cell);
  if (saysNothing(cell) || /^(n|false|declined|not? .*|[✗✘❌☐])$/i.test(cell)) return named;
  const count = cell.replace(/^(\+|plus) ?/i, '');
  const isCount = /^-?\d/.test(count) || NUMBER_WORDS.includes(count.toLowerCase());
  // Beside "Bev & Carl", a yes or a name is Carl.
  return isCount ? named + (readCount(count) ?? 0) : Math.max(named, 2);
}

/** Two for "Bev & Carl". Null where it is left open: "Bev & family", or "Hill, Bev & Carl". */
function countNamed(name: string): number | null {
  const [first = '', ...joined] = name
    .replace(/, (?=and )/, ' ')
    .replace(DESCRIPTION, '')
    .split(AND)
    .map((part) => part.trim())
    .filter((part) => /\p{L}/u.test(part));
  if (joined.length === 0) return 1;
  if (joined.some((part) => UNCOUNTED.test(part))) return null;

  const [lead = '', ...rest] = first.split(/ ?, ?/);
  const listed = rest.filter((part) => part && !TITLE.test(part));
  const mayBeSurname = listed.length === 1 && ![lead, ...joined].some((part) => part.includes(' '));
  if (mayBeSurname) return null;
  return 1 + listed.length + joined.length + joined.filter((part) => PAIR.test(part)).length;
}

function countChildren({ children, childNames = '' }: Cells): number {
  const names = childNames.split(/[,;&\n]| and /).filter((name) => !saysNothing(name.trim()));
  return readCount(children) ?? names.length;
}

/** A stated count is believed over the people that the row names. */
export function readAllowance(
  cells: Cells,
  attending: boolean | null,
  party: number | null,
): number {
  const { name = '', allowance, adults, plusOne } = cells;
  function named(): number {
    const count = countNamed(name);
    // After a reply, the number no longer matters.
    if (count === null && !party && attending !== false) throw badCell('cell_uncounted', name);
    return count ?? 1;
  }
  const stated = allowance?.startsWith('+')
    ? withCompanions(named(), allowance)
    : readCount(allowance);
  const seats =
    stated ??
    Math.max(
      party || 1,
      (readCount(adults) ?? withCompanions(named(), plusOne)) + countChildren(cells),
    );
  // A list that keeps a running total gives no seats to those who have declined.
  if (seats === 0 && attending === false) return Math.min(named(), MAX_ALLOWANCE);
  if (seats < 1 || seats > MAX_ALLOWANCE) throw badCell('cell_allowance', String(seats));
  return seats;
}
