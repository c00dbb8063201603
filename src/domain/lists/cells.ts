// Ways to read one cell. Each throws a `Problem` that quotes the cell, rather than guess.
import type { z } from 'zod';
import { email, phone } from '../fields';
import { Problem } from '../problem';
import { fold } from '../text';
import { withoutInvisibles } from './csv';
import type { Line } from './kind';

const QUOTED_LENGTH = 40;
const SAMPLES = 40;
const SAMPLE_LENGTH = 120;
const PHONE_LABEL = /\(?\b(cell|mobile|tel|home|work|whats ?app|digicel|flow)\b[):.]?/gi;
const NOTHING = /^([-–—?.0]*|n\/?a|no|none|nil|null|unknown|tb[acd]|no (e-?mail|phone|number))$/i;

export function badCell(code: string, cell: string): Problem {
  const quoted = cell.length > QUOTED_LENGTH ? `${cell.slice(0, QUOTED_LENGTH)}…` : cell;
  return new Problem(`${code}:${oneLine(quoted)}`);
}

export function oneLine(cell: string): string {
  return cell.replace(/\s+/g, ' ').trim();
}

/** A name as two lists are compared by it. */
export function nameKey(name: string): string {
  return oneLine(fold(withoutInvisibles(name))).replace(/[–—]/g, '-');
}

/** A short cell as plain words: "# of Guests (max)" is "number of guests". */
export function wordsOf(cell: string): string {
  return fold(
    cell
      .slice(0, SAMPLE_LENGTH)
      .normalize('NFKC')
      .replace(/([a-z])([A-Z])/g, '$1 $2'),
  )
    .replace(/(.)\([^()]*\)/g, '$1')
    .replaceAll('#', ' number ')
    .replaceAll('+', ' plus ')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}

/** Blank, or what people type to say so. */
export function saysNothing(cell: string): boolean {
  return NOTHING.test(cell);
}

export function mostly(test: (cell: string) => unknown): (samples: string[]) => boolean {
  return (samples) => samples.length > 0 && samples.filter(test).length * 2 >= samples.length;
}

/** The first few filled cells of each column. */
export function sampleColumns(lines: Line[]): string[][] {
  const columns: string[][] = [];
  for (const { cells } of lines) {
    cells.forEach((cell, index) => {
      const samples = (columns[index] ??= []);
      if (cell && samples.length < SAMPLES && (cell === '0' || !saysNothing(cell)))
        samples.push(cell.slice(0, SAMPLE_LENGTH));
    });
  }
  return columns;
}

export function looksLikeEmail(cell: string): boolean {
  return /^[^\s@]+@\S+$/.test(cell);
}

export function looksLikePhone(cell: string): boolean {
  return /^[+(]*(\d[\s().\-–]*){7,}$/.test(cell);
}

export function looksLikeContact(cell: string): boolean {
  return looksLikeEmail(cell) || looksLikePhone(cell);
}

export function isFigure(cell: string): boolean {
  return /^(J?\$)?[\d,. ]+( guests| vendors| people)?$/.test(cell);
}

export function readText(cell: string, maxLength: number): string {
  if (cell.length > maxLength) throw badCell('cell_too_long', cell);
  // Postgres cannot store half a character.
  return cell.replace(/[\ud800-\udfff]/gu, '');
}

export function readName(cell: string): string {
  const name = readText(oneLine(cell), 120);
  if (!name) throw new Problem('cell_no_name');
  return name;
}

export function readOptional<Value>(
  rule: z.ZodType<Value, string>,
  cell: string,
  code: string,
): Value | null {
  if (saysNothing(cell)) return null;
  const result = rule.safeParse(cell);
  if (!result.success) throw badCell(code, cell);
  return result.data;
}

export function readEmail(cell = ''): string | null {
  return readOptional(
    email,
    cell.replace(/^[^<@]*<([^<>]+)>$|^mailto:|[,;.]$/gi, '$1'),
    'cell_email',
  );
}

/** Of two numbers in one cell, the first is the main one. */
export function readPhone(cell = ''): string | null {
  const [first = ''] = cell
    .replace(PHONE_LABEL, '')
    .trim()
    .split(/[/;,\n]| or /);
  // A spreadsheet that took it for a quantity adds ".0".
  return readOptional(
    phone,
    looksLikePhone(first) ? first.replace(/\.0$/, '') : cell,
    'cell_phone',
  );
}
