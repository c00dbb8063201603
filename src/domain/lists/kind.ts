/** What a column can be read as. */
export const GUEST_FIELDS = [
  'name',
  'title',
  'firstName',
  'lastName',
  'email',
  'phone',
  'side',
  'allowance',
  'plusOne',
  'adults',
  'children',
  'childNames',
  'reply',
  'party',
  'dietary',
] as const;
export const VENDOR_FIELDS = [
  'name',
  'category',
  'parish',
  'town',
  'priceMin',
  'priceMax',
  'priceRange',
  'currency',
  'description',
  'phone',
  'whatsapp',
  'email',
  'website',
  'instagram',
] as const;

export type ListField = (typeof GUEST_FIELDS | typeof VENDOR_FIELDS)[number];

export function isNameField(field: ListField | null): boolean {
  return field === 'name' || field === 'firstName' || field === 'lastName';
}

/** A row's text by field. A field with no column is missing; a blank cell is empty. */
export type Cells = Partial<Record<ListField, string>>;

export interface Line {
  /** The row number that a spreadsheet would show. */
  line: number;
  cells: string[];
}

/** `holds` settles a heading with several meanings: "Guests" may be over names or numbers. */
export type HeadingRule = [field: ListField, words: RegExp, holds?: (samples: string[]) => boolean];

/** All that the reader needs to know of one kind of list. */
export interface ListKind<Row> {
  maxMegabytes: number;
  maxRows: number;
  fields: readonly ListField[];
  /** Tried in order. The first rule that finds a column for a field settles that field. */
  headings: HeadingRule[];
  /** For a list with no headings, from some of each column's cells. */
  guessFields: (samples: string[][]) => (ListField | null)[];
  /** Regroups a list with no headings that was typed as notes rather than kept in columns. */
  regroup?: (lines: Line[], hasProseCommas: boolean) => Line[];
  /** Throws a `Problem` for a row that cannot be read. */
  readRow: (cells: Cells, headings: Cells) => Row;
  /** Equal for two rows that are the same guest or vendor. */
  keyOf: (row: Row) => string;
  isKnown: (key: string) => boolean;
}
