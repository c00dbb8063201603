import { Problem } from '../problem';
import { isNameField, type Cells, type Line, type ListField, type ListKind } from './kind';
import type { Layout } from './layout';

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

/** Where several columns are read as one field, the first that is filled counts, or each child. */
function byField(fields: (ListField | null)[], cells: string[]): Cells {
  const found: Cells = {};
  fields.forEach((field, index) => {
    const cell = cells[index] ?? '';
    if (field === 'childNames' && found[field]) found[field] += `, ${cell}`;
    else if (field) found[field] ||= cell;
  });
  return found;
}

/** Every line of the layout comes out as a row, a problem or a skipped line. */
export function readRows<Row>(
  kind: ListKind<Row>,
  { columns, tables, skipped }: Layout,
): Reading<Row> {
  const firstLines = new Map<string, number>();
  const reading: Reading<Row> = { rows: [], problems: [], skipped: [...skipped] };

  for (const { places, headings, lines } of tables) {
    const fields = places.map((place) => columns[place]?.field ?? null);
    const hasNames = fields.some(isNameField);
    const headingsByField = byField(fields, headings);
    const width = headings.length || places.length;

    for (const { line, cells } of lines) {
      const found = byField(fields, cells);
      // A template's unused rows hold just their number.
      if (hasNames && !Object.values(found).some(Boolean) && cells.filter(Boolean).length === 1) {
        reading.skipped.push({ line, cells });
        continue;
      }
      try {
        if (!hasNames) throw new Problem('row_no_name_column');
        if (cells.slice(width).some(Boolean)) throw new Problem('row_too_wide');
        const row = kind.readRow(found, headingsByField);
        const key = kind.keyOf(row);
        if (firstLines.has(key)) throw new Problem(`row_repeated:${firstLines.get(key)}`);
        firstLines.set(key, line);
        reading.rows.push({ line, key, row, known: kind.isKnown(key) });
      } catch (error) {
        if (!(error instanceof Problem)) throw error;
        reading.problems.push({ line, cells, code: error.code });
      }
    }
  }
  return reading;
}
