import { Problem } from '../problem';
import type { Cells, Line, ListKind } from './kind';
import { isNameField, type Column, type Layout } from './layout';

export interface ReadRow<Row> {
  line: number;
  key: string;
  row: Row;
  /** Already in the guest list or directory. */
  known: boolean;
}

export interface Reading<Row> {
  rows: ReadRow<Row>[];
  problems: (Line & { code: string })[];
  skipped: Line[];
}

/** Where several columns are read as one field, the first with something in it counts. */
function byField(columns: Column[], cells: string[]): Cells {
  const found: Cells = {};
  columns.forEach(({ field }, index) => {
    if (field) found[field] ||= cells[index] ?? '';
  });
  return found;
}

/** Every line of the layout comes out as a row, a problem or a skipped line. */
export function readRows<Row>(
  kind: ListKind<Row>,
  { columns, width, lines, skipped }: Layout,
): Reading<Row> {
  const headings = byField(
    columns,
    columns.map(({ heading }) => heading),
  );
  const hasNames = columns.some(({ field }) => isNameField(field));
  const firstLines = new Map<string, number>();
  const reading: Reading<Row> = { rows: [], problems: [], skipped: [...skipped] };

  for (const { line, cells } of lines) {
    const found = byField(columns, cells);
    // A template's unused rows hold just their number.
    if (hasNames && !Object.values(found).some(Boolean) && cells.filter(Boolean).length === 1) {
      reading.skipped.push({ line, cells });
      continue;
    }
    try {
      if (!hasNames) throw new Problem('row_no_name_column');
      if (cells.slice(width).some(Boolean)) throw new Problem('row_too_wide');
      const row = kind.readRow(found, headings);
      const key = kind.keyOf(row);
      if (firstLines.has(key)) throw new Problem(`row_repeated:${firstLines.get(key)}`);
      firstLines.set(key, line);
      reading.rows.push({ line, key, row, known: kind.isKnown(key) });
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      reading.problems.push({ line, cells, code: error.code });
    }
  }
  return reading;
}
