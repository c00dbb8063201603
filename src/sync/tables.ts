import type { Json } from '@/types/database';
import type { Change, PlanTables, SyncReply } from '@/types/plan';
import { kindOf } from './kinds';

export type Row = Record<string, Json>;
type AnyTables = Record<string, Record<string, Row>>;

export function rowsIn(tables: PlanTables, name: string): Record<string, Row> {
  return (tables as AnyTables)[name] ?? {};
}

/** Copies only the tables that `revise` opens, so screens that show the others do not redraw. */
function revised(
  tables: PlanTables,
  revise: (open: (name: string) => Record<string, Row>) => void,
): PlanTables {
  const copies: AnyTables = {};
  revise((name) => (copies[name] ??= { ...rowsIn(tables, name) }));
  return { ...tables, ...copies };
}

export function withPulled(
  tables: PlanTables,
  { rows, deletions }: Pick<SyncReply, 'rows' | 'deletions'>,
): PlanTables {
  return revised(tables, (open) => {
    for (const { table, id } of deletions) delete open(table)[id];
    for (const [table, pulled] of Object.entries(rows)) {
      for (const row of pulled) open(table)[row.id] = row;
    }
  });
}

/** What screens show: the server's rows, with the changes that it has yet to judge laid over. */
export function withPending(tables: PlanTables, changes: readonly Change[]): PlanTables {
  return revised(tables, (open) => {
    for (const { kind, recordId, fields, editedMs } of changes) {
      const { table, stamp, blank } = kindOf(kind);
      const rows = open(table);
      const row = rows[recordId] ?? blank;
      if (!fields) delete rows[recordId];
      else if (row) rows[recordId] = { ...row, ...fields, id: recordId, [stamp]: editedMs };
    }
  });
}
