import { Problem } from '../problem';
import { looksLikeEmail, looksLikePhone, sampleColumns, wordsOf } from './cells';
import type { HeadingRule, Line, ListField, ListKind } from './kind';
import { stacked } from './sideBySide';
import { requireSize, splitTable, tooManyRows } from './table';

/** Room for titles, section names and totals among the rows. */
const SPARE_LINES = 500;
const HEADINGS_WITHIN_LINES = 30;

const RULED_LINE = /^(```\w*|[-–—=_*~:]+)$/;
const TOTAL =
  /^((grand |sub ?)?totals?|sum|(head ?)?count)( (number )?(of )?(guests?|vendors?|people|invited|seats|count))?( \d+)?( guests| vendors| people)?$/;
const FIGURE = /^(J?\$)?[\d,. ]+( guests| vendors| people)?$/;
const TITLE = /\b(guests?|invite|invitation|vendors?) ?list\b|\bwedding( guests| list| \d.*)?$/;
const CAPTION = new RegExp(
  [
    '^\\w+s (side|list)$',
    '^(guests?|invitees|(guests? |full )?names?|family|friends|work|church|overseas)$',
    '^((close|family|mutual|work|church|school) )?(friends|colleagues|co ?workers)$',
    '^(bridesmaids|groomsmen|bridal party|wedding party|cousins|neighbou?rs)$',
    '^(bride|groom)s?( (side|family|friends|guests|list))?$',
    '^(page \\d+|(exported|generated|printed|(last )?updated) (on|by|at|from|\\d+))\\b',
  ].join('|'),
);
const NEVER_A_NAME = /note|comment|remark|address|relation|group|table|meal|gift|contact|owner/;

/** Too loose to find a row of headings by, but sure enough within one. */
const MENTIONS: HeadingRule[] = [
  ['email', /\be ?mail/, (samples) => samples.some(looksLikeEmail)],
  ['phone', /phone|\b(tel|cell|mobile)\b/, (samples) => samples.some(looksLikePhone)],
];

export interface Column {
  /** Empty in a list with no headings. */
  heading: string;
  samples: string[];
  field: ListField | null;
}

/** A list as it was understood, before its rows are read. The user may change any `field`. */
export interface Layout {
  columns: Column[];
  /** A row with more cells than this has slipped out of its columns. */
  width: number;
  lines: Line[];
  /** Titles, section names and totals. */
  skipped: Line[];
}

export function isNameField(field: ListField | null): boolean {
  return field === 'name' || field === 'firstName' || field === 'lastName';
}

function countHeadings(rules: HeadingRule[], cells: string[]): number {
  if (cells.some((cell) => looksLikeEmail(cell) || looksLikePhone(cell))) return 0;
  return [...new Set(cells.map(wordsOf))].filter((words) =>
    rules.some(([, pattern]) => pattern.test(words)),
  ).length;
}

function findHeadings(rules: HeadingRule[], lines: Line[]): Line | undefined {
  const candidates = lines
    .slice(0, HEADINGS_WITHIN_LINES)
    .filter(({ cells }) => cells.filter(Boolean).length > 1);
  const counts = candidates.map(({ cells }) => countHeadings(rules, cells));
  const most = Math.max(0, ...counts);
  if (most > 1) return candidates[counts.indexOf(most)];
  // One familiar word may be chance, so it counts only at the top, and among other words.
  const [first] = candidates;
  return counts[0] && !first?.cells.some((cell) => /^\d+$/.test(cell)) ? first : undefined;
}

/** With no headings to go by, a lone cell set apart above full rows is a title. */
function lineBelowTitle([first, ...others]: Line[]): number {
  const isFull = ({ cells }: Line): boolean => cells.filter(Boolean).length > 1;
  const next = others[0]?.line ?? 0;
  return first &&
    !isFull(first) &&
    next > first.line + 1 &&
    others.length > 1 &&
    others.every(isFull)
    ? next
    : 0;
}

function isFurniture({ cells }: Line, headings: string[], atTop: boolean): boolean {
  const filled = cells.filter(Boolean);
  if (filled.every((cell) => RULED_LINE.test(cell))) return true;
  if (cells.every((cell, index) => cell === (headings[index] ?? ''))) return true;
  const [label, another] = filled.filter((cell) => !FIGURE.test(cell));
  if (!label || another) return false;
  const words = wordsOf(label);
  if (TOTAL.test(words)) return true;
  if (filled.length > 1) return false;
  return /^#+ |:$/.test(label) || CAPTION.test(words) || (atTop && TITLE.test(words));
}

function fieldsByHeading<Row>(
  kind: ListKind<Row>,
  headings: string[],
  samples: string[][],
): (ListField | null)[] {
  const words = headings.map(wordsOf);
  const fields = words.map((): ListField | null => null);
  for (const [field, pattern, holds] of [...kind.headings, ...MENTIONS]) {
    if (fields.includes(field)) continue;
    words.forEach((heading, index) => {
      if (pattern.test(heading) && (holds?.(samples[index] ?? []) ?? true)) fields[index] ??= field;
    });
  }
  // Names go under all sorts of headings: "Household", "Family", "Envelope".
  const named = fields.some(isNameField) ? -1 : kind.guessFields(samples).findIndex(isNameField);
  if (named >= 0 && !NEVER_A_NAME.test(words[named] ?? '')) fields[named] ??= 'name';
  return fields;
}

/** Finds the rows and columns in a file's text or a paste, or throws a `Problem`. */
export function layOut<Row>(kind: ListKind<Row>, text: string): Layout {
  requireSize(text.length, kind.maxMegabytes);
  const most = kind.maxRows + SPARE_LINES;
  const headingsIn = (cells: string[]): number => countHeadings(kind.headings, cells);
  const table = splitTable(text, most, headingsIn);
  if (table.lines.length === most) throw tooManyRows(kind.maxRows);

  const all = stacked(table.lines, findHeadings(kind.headings, table.lines), headingsIn);
  const headings = findHeadings(kind.headings, all);
  const firstLine = headings?.line ?? lineBelowTitle(all);
  const body: Line[] = [];
  const skipped: Line[] = [];
  for (const line of all) {
    if (line === headings) continue;
    const isAbove = line.line < firstLine;
    (isAbove || isFurniture(line, headings?.cells ?? [], body.length === 0) ? skipped : body).push(
      line,
    );
  }
  const lines = headings || !kind.regroup ? body : kind.regroup(body, table.hasProseCommas);
  if (lines.length === 0) throw new Problem('list_empty');
  if (lines.length > kind.maxRows) throw tooManyRows(kind.maxRows);

  const samples = sampleColumns(lines);
  const fields = headings
    ? fieldsByHeading(kind, headings.cells, samples)
    : kind.guessFields(samples);
  return {
    columns: samples.map((cells, index) => ({
      heading: headings?.cells[index] ?? '',
      samples: cells,
      field: fields[index] ?? null,
    })),
    width: headings?.cells.length ?? samples.length,
    lines,
    skipped,
  };
}
