// What a list holds besides its rows: titles, section names, rules and totals.
import { isFigure, wordsOf } from './cells';
import type { Line } from './kind';

const RULED_LINE = /^(```\w*|[-–—=_*~:]+)$/;
const TOTAL =
  /^((grand |sub ?)?totals?|sum|(head ?)?count)( (number )?(of )?(guests?|vendors?|people|invited|seats|count))?( \d+)?( guests| vendors| people)?$/;
const TALLY = /^(total )?((not )?attending|accepted|confirmed|declined|pending|invited|no reply)$/;
const TITLE = /\b(guests?|invite|invitation|vendors?) ?list\b|\bwedding( guests| list| \d.*)?$/;
const CAPTION = new RegExp(
  [
    '^(\\w+ side|\\w+s list|table \\d+)$',
    '^(guests?|invitees|(guests? |full )?names?|family|friends|work|church|overseas)$',
    '^((close|family|mutual|work|church|school) )?(friends|people|colleagues|co ?workers)$',
    '^(bridesmaids|groomsmen|bridal party|wedding party|cousins|neighbou?rs)$',
    '^(bride|groom)s?( (side|family|friends|guests|list))?$',
    '^(page \\d+|(exported|generated|printed|(last )?updated) (on|by|at|from|\\d+))\\b',
  ].join('|'),
);

/** With no headings to go by, a lone cell set apart above full rows is a title. */
export function lineBelowTitle([first, ...others]: Line[]): number {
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

export function isFurniture({ cells }: Line, headings: string[], atTop: boolean): boolean {
  const filled = cells.filter(Boolean);
  if (filled.every((cell) => RULED_LINE.test(cell))) return true;
  if (cells.every((cell, index) => cell === (headings[index] ?? ''))) return true;
  const [label, another] = filled.filter((cell) => !isFigure(cell));
  if (!label || another) return false;
  const words = wordsOf(label);
  if (TOTAL.test(words) || TALLY.test(words)) return true;
  if (filled.length > 1) return false;
  return /^#+ |:$/.test(label) || CAPTION.test(words) || (atTop && TITLE.test(words));
}
