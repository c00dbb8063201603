import { MAX_GUESTS, type GuestSide } from '../guests';
import { MAX_ALLOWANCE, MAX_DIETARY_LENGTH } from '../invitation';
import {
  badCell,
  looksLikeEmail,
  looksLikePhone,
  nameKey,
  readEmail,
  readName,
  readPhone,
  readText,
  saysNothing,
  wordsOf,
} from './cells';
import { guessGuestFields, GUEST_HEADINGS } from './guestColumns';
import { readNote, regroupNotes } from './guestNotes';
import { GUEST_FIELDS, type Cells, type ListKind } from './kind';

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten'.split(' ');
const PLAIN_NAME = /^(?!.*\b(plus|and|with)\b)[\p{L} .'’]*$/iu;
const YES =
  /^(y|yes( (please|i|ill|we|well)\b.*)?|true|attending|coming|going|(joyfully )?accept(ed|s)?( with pleasure)?|confirmed|will attend)$/;
const NO =
  /^(n|no|false|(regretfully )?declin(ed?|es|ing)( with regrets?)?|regrets|not (attending|coming|going)|will not attend|(sorry )?cant (come|make it))$/;

export interface ListedGuest {
  name: string;
  email: string | null;
  phone: string | null;
  allowance: number;
  side: GuestSide;
  attending: boolean | null;
  party_count: number;
  dietary: string | null;
}

type Named = Pick<ListedGuest, 'name' | 'email'>;

interface Couple {
  partnerNames: string[];
  /** Whose side "Bride" means. Names do not tell, so it is shared until the couple say. */
  bride: GuestSide;
}

const OTHER_SIDE = { partnerA: 'partnerB', partnerB: 'partnerA', shared: 'shared' } as const;

export function saysBrideOrGroom(cell: string): boolean {
  return /\b(bride|groom)/i.test(cell);
}

function readSide(cell: string, { partnerNames, bride }: Couple): GuestSide {
  if (!cell) return 'shared';
  const said = wordsOf(cell).replace(/^the | (side|family|friends?|guests?)$/g, '');
  const names = (name: string): boolean => said === name || said === `${name}s`;
  if (names('bride')) return bride;
  if (names('groom')) return OTHER_SIDE[bride];
  const [isA, isB] = partnerNames
    .map(wordsOf)
    .map((name) => names(name) || names(name.replace(/ .*/, '')));
  if (isA === isB) return 'shared';
  return isA ? 'partnerA' : 'partnerB';
}

function readCount(cell = ''): number | null {
  if (cell !== '0' && saysNothing(cell)) return null;
  const [, digits] =
    /^(\d{1,4})(?:[.,]00?)?(?: (?:people|persons?|guests?|seats?|pax))?$/i.exec(cell) ?? [];
  const count = digits ? Number(digits) : NUMBER_WORDS.indexOf(cell.toLowerCase());
  if (count < 0) throw badCell('cell_count', cell);
  return count;
}

/** The column holds a count, a yes or no, or the companion's name. */
function readCompanions(cell = ''): number {
  if (/\?|^(maybe|perhaps|possibly|not sure|unsure|pending|tb[acd])$/i.test(cell))
    throw badCell('cell_plus_one', cell);
  if (saysNothing(cell) || /^(n|false|declined|not? .*|[✗✘❌☐])$/i.test(cell)) return 0;
  const count = cell.replace(/^(\+|plus) ?/i, '');
  return /^-?\d/.test(count) || NUMBER_WORDS.includes(count.toLowerCase())
    ? (readCount(count) ?? 0)
    : 1;
}

function readAllowance({ allowance, adults, plusOne, children }: Cells, least: number): number {
  const stated = allowance?.startsWith('+') ? 1 + readCompanions(allowance) : readCount(allowance);
  const seats =
    stated ??
    Math.max(
      least,
      (readCount(adults) ?? 1 + readCompanions(plusOne)) + (readCount(children) ?? 0),
    );
  if (seats < 1 || seats > MAX_ALLOWANCE) throw badCell('cell_allowance', String(seats));
  return seats;
}

/** Anything short of a yes or a no, such as "Maybe" or "Invited", is no reply yet. */
function readAttending(reply: string | undefined, party: number | null): boolean | null {
  if (reply === undefined) return party ? true : null;
  const said = wordsOf(reply);
  return YES.test(said) || (NO.test(said) ? false : null);
}

function fullName({ name = '', firstName, lastName = '' }: Cells): string {
  if (
    name &&
    (firstName !== undefined ||
      !lastName ||
      ` ${wordsOf(name)} `.includes(` ${wordsOf(lastName)} `))
  )
    return name;
  return `${name || (firstName ?? '')} ${lastName}`;
}

/** The row with what was jotted beside the name, or put in the other contact column, in its place. */
function sorted(cells: Cells, headings: Cells): Cells {
  const name = fullName(cells);
  // A table that counts seats has no need of "+1", so its names stand as written.
  const isCounted = cells.allowance && headings.allowance;
  const note = isCounted || PLAIN_NAME.test(name) ? { name } : readNote(name);
  const { email = '', phone = '' } = cells;
  const swapped = looksLikePhone(email) ? !looksLikePhone(phone) : looksLikeEmail(phone) && !email;
  return {
    ...cells,
    name: note.name,
    email: (swapped ? phone : email) || note.email,
    phone: (swapped ? email : phone) || note.phone,
    allowance: cells.allowance || note.allowance,
    plusOne: cells.plusOne || note.plusOne,
    adults: cells.adults || note.adults,
    children: cells.children || note.children,
  };
}

function readGuest(cells: Cells, couple: Couple): ListedGuest {
  const name = readName(cells.name ?? '');
  const party = readCount(cells.party);
  const attending = readAttending(cells.reply, party);
  const allowance = readAllowance(cells, party || 1);
  const party_count = attending ? party || allowance : 0;
  if (party_count > allowance) throw badCell('cell_party', String(party_count));
  return {
    name,
    email: readEmail(cells.email),
    phone: readPhone(cells.phone),
    allowance,
    side: readSide(cells.side ?? '', couple),
    attending,
    party_count,
    dietary: readText(cells.dietary ?? '', MAX_DIETARY_LENGTH) || null,
  };
}

function keyOf({ name, email }: Named): string {
  return `${nameKey(name)}\n${email ?? ''}`;
}

/** How to read a guest list for a couple who already have `guests`. */
export function guestList(
  guests: Named[] = [],
  couple: Couple = { partnerNames: [], bride: 'shared' },
): ListKind<ListedGuest> {
  const known = new Set(guests.map(keyOf));
  return {
    maxMegabytes: 2,
    maxRows: MAX_GUESTS,
    fields: GUEST_FIELDS,
    headings: GUEST_HEADINGS,
    guessFields: guessGuestFields,
    regroup: regroupNotes,
    readRow: (cells, headings) => readGuest(sorted(cells, headings), couple),
    keyOf,
    isKnown: (key) => known.has(key),
  };
}
