// Tables kept one below another, each under its own headings.
import { looksLikeContact } from './cells';
import { isFurniture, lineBelowTitle } from './furniture';
import { findHeadings, startsTable } from './headings';
import type { HeadingRule, Line } from './kind';

export interface Section {
  /** Empty where there are none. */
  headings: string[];
  lines: Line[];
}

/** A title takes no more lines than this. */
const TITLE_LINES = 5;

/** Row after row of names beside a contact or a count, or more lone names than a title has lines. */
function listsPeople(lines: Line[]): boolean {
  const rows = lines
    .filter((line) => !isFurniture(line, [], true) && !line.cells.join().includes(':'))
    .map(({ cells }) => cells.filter(Boolean));
  const detailed = rows.filter((cells) =>
    cells.some((cell) => looksLikeContact(cell) || /^[1-9]$/.test(cell)),
  );
  const lone = rows.filter(([name = '', more]) => !more && name.split(' ').length < 6);
  return (
    (detailed.length > 1 && detailed.length * 2 > lines.length) ||
    lone.length > TITLE_LINES ||
    lone.some(([name = '']) => / \+ ?\d$/.test(name))
  );
}

function firstLineOf(lines: Line[], top: Line | undefined): number {
  if (!top) return lineBelowTitle(lines);
  const above = lines.filter(({ line }) => line < top.line);
  return listsPeople(above) ? lineBelowTitle(above) : top.line;
}

/** A lone cell below a gap belongs to the headings that follow, as their caption. */
function endsInCaption(lines: Line[]): boolean {
  const [before, last] = lines.slice(-2);
  return !!before && !!last && last.line > before.line + 1 && last.cells.filter(Boolean).length < 2;
}

/** `skipped` is every line that is neither a row nor the first headings. */
export function sectionsOf(
  rules: HeadingRule[],
  lines: Line[],
): { sections: Section[]; skipped: Line[] } {
  const likeliest = findHeadings(rules, lines);
  const starts = new Set(lines.filter((line) => line === likeliest || startsTable(rules, line)));
  const [top] = starts;
  const firstLine = firstLineOf(lines, top);

  let section: Section = { headings: [], lines: [] };
  let headedAt = 0;
  const sections = [section];
  const skipped: Line[] = [];
  for (const line of lines) {
    if (starts.has(line)) {
      if (section.headings.length > 0 && endsInCaption(section.lines))
        skipped.push(...section.lines.splice(-1));
      // Headings can take two rows: "Name" above "First" and "Last".
      const upper = line.line === headedAt + 1 ? section.headings : [];
      const headings = Array.from(
        { length: Math.max(line.cells.length, upper.length) },
        (_, index) => line.cells[index] || (upper[index] ?? ''),
      );
      sections.push((section = { headings, lines: [] }));
      headedAt = line.line;
      if (line !== top) skipped.push(line);
    } else if (
      line.line < firstLine ||
      isFurniture(line, section.headings, section.lines.length === 0)
    ) {
      skipped.push(line);
    } else {
      section.lines.push(line);
    }
  }
  return { sections: sections.filter((each) => each.lines.length > 0), skipped };
}
