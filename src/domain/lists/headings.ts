import { isFigure, looksLikeContact, looksLikeEmail, looksLikePhone, wordsOf } from './cells';
import { isNameField, type HeadingRule, type Line, type ListField, type ListKind } from './kind';

const HEADINGS_WITHIN_LINES = 30;

const NEVER_A_NAME = /note|comment|remark|address|relation|group|table|meal|gift|contact|owner/;
const HOUSEHOLD = /^(household|family|couple|envelope)s?( names?)?$/;
/** Each can head a column, but is as likely to be a cell in one. */
const ALSO_A_VALUE = /^(guest|family|couple|invited|attending|coming|confirmed)$/;

/** Too loose to find a row of headings by, but sure enough within one. */
const MENTIONS: HeadingRule[] = [
  ['email', /\be ?mail/, (samples) => samples.some(looksLikeEmail)],
  ['phone', /phone|\b(tel|cell|mobile)\b/, (samples) => samples.some(looksLikePhone)],
];

function fits(rules: HeadingRule[], words: string): boolean {
  return rules.some(([, pattern]) => pattern.test(words));
}

export function countHeadings(rules: HeadingRule[], cells: string[]): number {
  if (cells.some(looksLikeContact)) return 0;
  return [...new Set(cells.map(wordsOf))].filter((words) => fits(rules, words)).length;
}

/** The likeliest row of headings near the top. */
export function findHeadings(rules: HeadingRule[], lines: Line[]): Line | undefined {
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

/** Sure enough to be believed anywhere in a list: it heads names, and more that we know. */
export function startsTable(rules: HeadingRule[], { cells }: Line): boolean {
  const filled = cells.filter(Boolean);
  if (filled.length < 2 || filled.some((cell) => isFigure(cell) || looksLikeContact(cell)))
    return false;
  const words = filled.map(wordsOf);
  const nameRules = rules.filter(([field]) => isNameField(field));
  const name = words.findIndex((heading) => HOUSEHOLD.test(heading) || fits(nameRules, heading));
  if (name < 0) return false;
  const isFamiliar = (heading: string): boolean =>
    HOUSEHOLD.test(heading) || NEVER_A_NAME.test(heading) || fits(rules, heading);
  const sure = words.filter((heading) => isFamiliar(heading) && !ALSO_A_VALUE.test(heading));
  return ALSO_A_VALUE.test(words[name] ?? '')
    ? sure.length > 0 && words.every(isFamiliar)
    : words.filter(isFamiliar).length > 1;
}

export function fieldsByHeading<Row>(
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
