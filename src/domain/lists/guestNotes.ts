// Guests as people jot them down: "2. Andre Smith +1, cell 555-0102".
import { Problem } from '../problem';
import {
  badCell,
  looksLikeEmail,
  looksLikePhone,
  mostly,
  oneLine,
  readText,
  sampleColumns,
} from './cells';
import type { Cells, Line, ListField } from './kind';

const MAX_NOTE_LENGTH = 400;

const BULLET =
  /^(?:(?:\(?\d{1,4}(?:[.):]+| [-–])|#\d{1,4}|\[[ x]?\]|[-–—•·◦▪‣●○>☐☑✓✔✅]\ufe0f?) ?)+/i;
// WhatsApp puts the time and the sender before each copied message.
const CHAT_STAMP = /^\[[\d/., -]{0,12}\d:\d\d[^\]]{0,20}\] [^:]{1,40}: /;
const EMAIL = /(?:\be-?mail\b:? |mailto:)?([^\s@<>()[\],;:]{1,64}@[^\s<>()[\],;]+)/i;
const PHONE =
  /(?:\b(?:tel|phone|ph|cell|mobile|whatsapp)\b[.:# ]{0,3})?((?:\+\d{1,3}[ .-]?|1[ -]?)?(?:\(\d{1,4}\)[ .-]?)?\d(?:[ .\-–]?\d){6,})/i;
const NO_PLUS_ONE = /\b(?:no|without) (?:a )?(?:\+ ?1|plus[ -]?(?:one|1))\b/i;
const UNSURE_PLUS_ONE =
  /(?:\+|\bplus)[ -]?(?:\d|one) ?\(?(?:\?|maybe|tb[acd])|\b(?:maybe|possibly) (?:\+|plus\b)/i;
// Before ten more digits, "+1" is a country code.
const PLUS_SOME =
  /(?:\+|\bplus\b)[ -]?(?![17][ .-]?(?:\(\d{3}\)|\d{3})(?:[ .-]?\d){7})(\d|\d\d(?![ .-]?[\d(])|one|two|three|four)\b(?: (?:guests?|adults?|kids?|child|children|more))?/i;
const PLUS_SOMEONE =
  /(?:[+&]|\b(?:and|plus|with|w\/)) ?(?:a )?(guest|partner|date|wife|husband|spouse)(?= ?(?:$|[^\w &]))/i;
const PARTY =
  /[([](\d{1,3}|two|three|four|five|six)[)\]]|^(\d{1,2}) ?[x×] |(?:\bx|×|\b(?:party|table|family|group) of) ?(\d{1,3})\b|\b(\d{1,3}) (?:people|persons?|ppl|pax|guests?|seats?)\b|(?:[,;:=]| [-–—]) ?(\d{1,3})(?= ?(?:[,;]|$))/i;
const LAST_COUNT = / \d{1,2}$/;
const ADULTS = /\b(\d{1,2}) adults?\b/i;
const CHILDREN =
  /(?:(?:[+&]|\b(?:and|plus|with)) ?(?:(?:their|his|her) )?)?\b(\d{1,2}) (?:kids?|child|children)\b/i;
const REPLY = /(?:[(,:]| [-–—]) ?(confirmed|declined|(?:not )?(?:coming|attending))\)?$/i;
const MISTYPED_EMAIL = /@|\.(?:com|net|org|edu|jm|uk)\b/i;

/** Takes the details out of a line, and leaves the name. */
export function readNote(note: string): Cells {
  // Asterisks are bullets or WhatsApp's bold, and a run of spaces lines up a column.
  const plain = readText(note, MAX_NOTE_LENGTH)
    .replaceAll('*', '')
    .replace(/ {2,}(?=\d)/g, ', ');
  let rest = oneLine(plain).replace(CHAT_STAMP, '').replace(BULLET, '').replace(NO_PLUS_ONE, '');
  function take(pattern: RegExp): string | undefined {
    const [whole, ...groups] = pattern.exec(rest) ?? [];
    if (whole) rest = oneLine(rest.replace(pattern, ', '));
    return groups.find(Boolean);
  }
  // With no word in it, there is no name for the details to belong to.
  if (!/\p{L}/u.test(rest) && !looksLikePhone(rest))
    return { name: /^\d*$/.test(rest) ? '' : rest };

  if (UNSURE_PLUS_ONE.test(rest)) throw badCell('cell_plus_one', rest);

  const reply = take(REPLY);
  const email = take(EMAIL);
  const children = take(CHILDREN);
  const plusSome = take(PLUS_SOME);
  const phone = take(PHONE);
  const plusOne = plusSome ?? (take(PLUS_SOMEONE) && '1');
  const adults = take(ADULTS);
  const allowance = take(PARTY);
  const parts = rest
    .replace(/[(<[][ ,;/]*[)>\]]/g, '')
    .split(/[,;]/)
    .map((part) => part.replace(/^[ \-–—:|/]+|[ \-–—:|/]{1,12}$/g, ''))
    .filter(Boolean);

  for (const part of parts) {
    if (email && EMAIL.test(part)) throw new Problem('row_several_guests');
    if (MISTYPED_EMAIL.test(part)) throw badCell('cell_email', part);
    if (/\d{3}[ -]?\d{2}/.test(part)) throw badCell('cell_stray_number', part);
  }
  const fullNames = parts.filter((part) => /^\p{Lu}\S* \p{Lu}/u.test(part));
  if (fullNames.length > 2) throw new Problem('row_several_guests');
  return {
    name: parts.join(', ').replace(', (', ' ('),
    email,
    phone,
    plusOne,
    adults,
    children,
    allowance,
    reply,
  };
}

const CONTENTS: [ListField, (cell: string) => boolean][] = [
  ['email', looksLikeEmail],
  ['phone', looksLikePhone],
  ['allowance', (cell) => /^\d{1,4}([.,]0+)?$/.test(cell)],
  ['plusOne', (cell) => /^(\+ ?\d|plus one)$/i.test(cell)],
  ['side', (cell) => /^(bride|groom|both|shared)(['’]s)?$| side$/i.test(cell)],
];

function contentOf(cell: string): ListField | undefined {
  return CONTENTS.find(([, test]) => test(cell))?.[0];
}

/** What most of a column's cells are, unless they are just text. */
export function contentOfColumn(samples: string[]): ListField | undefined {
  return CONTENTS.find(([, test]) => mostly(test)(samples))?.[0];
}

function holdsOneThing(samples: string[]): boolean {
  const content = contentOfColumn(samples);
  return samples.every((cell) => [undefined, content].includes(contentOf(cell)));
}

/** Names run together on one line, or copied from a mail's recipients. */
function isWholeList(cells: string[]): boolean {
  return cells.length > 2 ? !cells.some(contentOf) : cells.every((cell) => / <.+>$/.test(cell));
}

/** "The Hills 4" is a count where every line has one, unless they number people: "Cousin 2". */
function endInCounts(lines: Line[]): boolean {
  const notes = lines.map(({ cells }) => cells.join(', '));
  const names = new Set(notes.map((note) => note.replace(LAST_COUNT, '')));
  return (
    names.size > 1 &&
    names.size === notes.length &&
    notes.every(
      (note) => LAST_COUNT.test(note) && !PLUS_SOME.test(note) && !/\b(of|x) \d+$/i.test(note),
    )
  );
}

/** Cells that do not line up in columns are put back together, as one note a guest. */
export function regroupNotes(lines: Line[], hasProseCommas: boolean): Line[] {
  const filled = lines.map(({ line, cells }) => ({ line, cells: cells.filter(Boolean) }));
  const [only] = filled;
  if (filled.length === 1 && only && isWholeList(only.cells))
    return only.cells.map((cell) => ({ line: only.line, cells: [cell] }));

  const isTable =
    !hasProseCommas &&
    filled.some(({ cells }) => cells.length > 1) &&
    sampleColumns(lines).every(holdsOneThing);
  if (isTable) return lines;
  const isNumbered = filled.every(({ cells }, index) => parseInt(cells[0] ?? '', 10) === index + 1);
  const isCounted = endInCounts(filled);
  return filled.map(({ line, cells }) => {
    const note = isCounted ? cells.join(', ').replace(LAST_COUNT, ',$&') : cells.join(', ');
    return { line, cells: [isNumbered ? note.replace(/^\d+,? /, '') : note] };
  });
}
