// Lists kept next to one another on a sheet, such as the bride's beside the groom's.
import { wordsOf } from './cells';
import type { Line } from './kind';

// A side stands where "Name" would.
const SIDE = /^\w+s (side|list)$|^(bride|groom)s?( (side|family|friends|guests|list))?$/;

/** The column where each list starts, if this row repeats its headings. */
function startsOf(cells: string[], countHeadings: (cells: string[]) => number): number[] {
  const filled = cells.flatMap((cell, index) => (cell ? [index] : []));
  const words = cells.filter(Boolean).map((cell) => wordsOf(cell).replace(SIDE, 'name'));
  const period = words.indexOf(words[0] ?? '', 1);
  const repeats =
    period > 0 &&
    words.length % period === 0 &&
    words.every((word, index) => word === words[index % period]);
  return repeats && countHeadings(words) > 0 ? filled.filter((_, at) => at % period === 0) : [];
}

/** Puts each list below the one to its left. Their rows keep their numbers. */
export function stacked(
  lines: Line[],
  headings: Line | undefined,
  countHeadings: (cells: string[]) => number,
): Line[] {
  const top = headings ?? lines.find(({ cells }) => cells.filter(Boolean).length > 1);
  const starts = top ? startsOf(top.cells, countHeadings) : [];
  // With something to their left, they are columns of one list: a name, then a tick for its side.
  const isOneList = lines.some(({ cells }) => cells.slice(0, starts[0]).some(Boolean));
  if (starts.length < 2 || isOneList) return lines;
  return starts.flatMap((start, index) =>
    lines
      .map(({ line, cells }) => ({ line, cells: cells.slice(start, starts[index + 1]) }))
      .filter(({ cells }) => cells.some(Boolean)),
  );
}
