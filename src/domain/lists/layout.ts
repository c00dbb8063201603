import { Problem } from '../problem';
import { sampleColumns } from './cells';
import { requireSize, requireWidth, splitTable, tooManyRows } from './csv';
import { countHeadings, fieldsByHeading, findHeadings } from './headings';
import { isNameField, type Line, type ListField, type ListKind } from './kind';
import { sectionsOf, type Section } from './sections';
import { stacked } from './sideBySide';

/** Room for titles, section names and totals among the rows. */
const SPARE_LINES = 500;

export interface Column {
  /** Empty in a list with no headings. */
  heading: string;
  samples: string[];
  field: ListField | null;
}

export interface Table extends Section {
  /** Which of the layout's columns each of a line's cells is in. */
  places: number[];
}

/** A list as it was understood, before its rows are read. The user may change any `field`. */
export interface Layout {
  /** Tables share a column where they head it alike. */
  columns: Column[];
  tables: Table[];
  /** Titles, section names and totals. */
  skipped: Line[];
}

function columnsOf<Row>(kind: ListKind<Row>, { headings, lines }: Section): Column[] {
  const samples = sampleColumns(lines);
  const fields = headings.length
    ? fieldsByHeading(kind, headings, samples)
    : kind.guessFields(samples);
  return samples.map((cells, index) => ({
    heading: headings[index] ?? '',
    samples: cells,
    field: fields[index] ?? null,
  }));
}

/** Adds to `shared` those of a table's columns that it lacks, and gives the place of each. */
function placeAmong(shared: Column[], own: Column[]): number[] {
  const places: number[] = [];
  for (const column of own) {
    const found = shared.findIndex(
      ({ heading, field }, place) =>
        !places.includes(place) && field === column.field && heading === column.heading,
    );
    const same = shared[found];
    if (same?.samples.length === 0) same.samples = column.samples;
    places.push(same ? found : shared.push(column) - 1);
  }
  return places;
}

/** Finds the rows and columns in a file's text or a paste, or throws a `Problem`. */
export function layOut<Row>(kind: ListKind<Row>, text: string): Layout {
  requireSize(text.length, kind.maxMegabytes);
  const most = kind.maxRows + SPARE_LINES;
  const headingsIn = (cells: string[]): number => countHeadings(kind.headings, cells);
  const { lines, hasProseCommas } = splitTable(text, most, headingsIn);
  if (lines.length === most) throw tooManyRows(kind.maxRows);

  const all = stacked(lines, findHeadings(kind.headings, lines), headingsIn);
  const { sections, skipped } = sectionsOf(kind.headings, all);
  const found = sections
    .map((section) =>
      section.headings.length === 0 && kind.regroup
        ? { ...section, lines: kind.regroup(section.lines, hasProseCommas) }
        : section,
    )
    .map((section) => ({ section, own: columnsOf(kind, section) }));
  const named = found.filter(({ own }) => own.some(({ field }) => isNameField(field)));

  const layout: Layout = { columns: [], tables: [], skipped };
  for (const table of found) {
    const { section, own } = table;
    // Beside a table of names, one with none is its summary.
    if (named.length > 0 && !named.includes(table)) skipped.push(...section.lines);
    else layout.tables.push({ ...section, places: placeAmong(layout.columns, own) });
    requireWidth(layout.columns.length);
  }
  const rows = layout.tables.reduce((count, table) => count + table.lines.length, 0);
  if (rows === 0) throw new Problem('list_empty');
  if (rows > kind.maxRows) throw tooManyRows(kind.maxRows);
  return layout;
}

/** Reads a column as `field`, in place of any that was read so in the same table. */
export function withColumnAs(layout: Layout, chosen: number, field: ListField | null): Layout {
  const beside = layout.tables.flatMap(({ places }) => (places.includes(chosen) ? places : []));
  const columns = layout.columns.map((column, place) => {
    if (place === chosen) return { ...column, field };
    return column.field === field && beside.includes(place) ? { ...column, field: null } : column;
  });
  return { ...layout, columns };
}
