import Papa from 'papaparse';
import { groupDigits } from '../money';
import { Problem } from '../problem';
import type { Line } from './kind';

const DELIMITERS = ['\t', ';', '|', ','];
const MAX_COLUMNS = 200;
const SAMPLE_CHARACTERS = 20_000;
const SAMPLE_LINES = 50;

const FORMULA = /^'*[=+\-@＝＋－＠\t\r]/;
const INVISIBLE = /[\0-\x08\x0e-\x1f\x7f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

export function requireSize(bytes: number, maxMegabytes: number): void {
  if (bytes > maxMegabytes * 1024 * 1024) throw new Problem(`list_too_large:${maxMegabytes}`);
}

export function requireWidth(columns: number): void {
  if (columns > MAX_COLUMNS) throw new Problem(`list_too_wide:${MAX_COLUMNS}`);
}

export function tooManyRows(maxRows: number): Problem {
  return new Problem(`list_too_long:${groupDigits(maxRows)}`);
}

export function decodeList(bytes: ArrayBuffer | Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new Problem('list_not_utf8', { cause });
  }
}

/** The mark at its start tells Excel that the file is UTF-8. */
export function writeTable(rows: (string | number | null)[][]): string {
  return `\ufeff${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
}

export function withoutInvisibles(text: string): string {
  return text.replace(INVISIBLE, '');
}

function cleanCell(raw: string): string {
  const cell = raw.trim();
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}

/** A typed list puts spaces around its quotes, and a stray one would swallow the rows below it. */
function withStrictQuotes(text: string, delimiter: string): string {
  const opensWithQuote = new RegExp(
    `(^|[${delimiter}]) *(?:("[^"]*(?:""[^"]*){0,999}") *(?=[${delimiter}]|$)|("[^${delimiter}\n]*))`,
    'gm',
  );
  return text.replace(
    opensWithQuote,
    (_, before: string, quoted: string | undefined, stray: string) =>
      before + (quoted ?? `"${stray.replaceAll('"', '""')}"`),
  );
}

/** The first `most` lines that hold anything. */
function split(text: string, delimiter: string, most: number): Line[] {
  const lines: Line[] = [];
  let line = 0;
  Papa.parse<string[]>(withStrictQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step: ({ data }, parser) => {
      line += 1;
      const last = data.findLastIndex((cell) => cell.trim());
      if (last < 0) return;
      const cells = data.slice(0, last < MAX_COLUMNS ? MAX_COLUMNS : MAX_COLUMNS + 1);
      if (lines.push({ line, cells: cells.map(cleanCell) }) === most) parser.abort();
    },
  });
  return lines;
}

/** The one that uncovers a row of headings, or else splits the most lines. */
function chooseDelimiter(text: string, countHeadings: (cells: string[]) => number): string {
  const scores = DELIMITERS.map((delimiter) => {
    const divided = split(text.slice(0, SAMPLE_CHARACTERS), delimiter, SAMPLE_LINES).filter(
      ({ cells }) => cells.length > 1,
    );
    const headings = Math.max(1, ...divided.map(({ cells }) => countHeadings(cells)));
    return headings * SAMPLE_LINES + divided.length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Splits CSV, pasted cells or typed lines into cells. Stops after `most` lines. */
export function splitTable(
  typed: string,
  most: number,
  countHeadings: (cells: string[]) => number,
): { lines: Line[]; hasProseCommas: boolean } {
  const whole = withoutInvisibles(typed).replace(/\r\n?/g, '\n').normalize();
  // A spreadsheet obeys this line without showing it, so it takes no row number.
  const [hint = '', hinted] = /^"?sep=([\t;|,])"?[\t;|,]*\n/i.exec(whole) ?? [];
  const text = whole.slice(hint.length);
  const delimiter = hinted ?? chooseDelimiter(text, countHeadings);
  const lines = split(text, delimiter, most);
  for (const { cells } of lines) requireWidth(cells.length);
  return { lines, hasProseCommas: delimiter === ',' && !/,\S/.test(text) };
}
