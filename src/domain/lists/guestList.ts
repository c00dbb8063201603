import { MAX_GUESTS, type GuestSide } from '../guests';
import { MAX_DIETARY_LENGTH } from '../invitation';
import {
  badCell,
  looksLikeEmail,
  looksLikePhone,
  nameKey,
  readEmail,
  readName,
  readPhone,
  readText,
  wordsOf,
} from './cells';
import { guessGuestFields, GUEST_HEADINGS } from './guestColumns';
import { readNote, regroupNotes } from './guestNotes';
import { readAllowance, readCount } from './guestSeats';
import { GUEST_FIELDS, type Cells, type ListKind } from './kind';

const PLAIN_NAME = /^(?!.*\b(plus|and|with)\b)[\p{L} .'’]*$/iu;
const YES =
  /^(y|yes( (please|i|ill|we|well)\b.*)?|true|attending|coming|going|(joyfully )?accept(ed|s)?( with pleasure)?|confirmed|will attend)$/;
const NO =
  /^(n|no( (sorry|i|we)\b.*)?|false|(regretfully )?declin(ed?|es|ing)( with regrets?)?|regrets|not (attending|coming|going)|will not attend|(sorry )?((i|we) )?(cant|cannot|unable to) (come|attend|make it))$/;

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

/** Anything short of a yes or a no, such as "Maybe" or "Invited", is no reply yet. */
function readAttending(reply: string | undefined, party: number | null): boolean | null {
  if (reply === undefined) return party ? true : null;
  const said = wordsOf(reply) || reply.replace(/^[✓✔✅☑].?$/, 'yes').replace(/^[✗✘❌]$/, 'no');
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
  // A title is dropped, unless it brings a second person: "Mr & Mrs".
  const pair = /&| and /.test(cells.title ?? '') ? `${cells.title} ` : '';
  const name = pair + fullName(cells);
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
    reply: cells.reply || (note.reply ?? cells.reply),
  };
}

function readGuest(cells: Cells, couple: Couple): ListedGuest {
  const name = readName(cells.name ?? '');
  const party = readCount(cells.party);
  const attending = readAttending(cells.reply, party);
  const allowance = readAllowance({ ...cells, name }, attending, party);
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
