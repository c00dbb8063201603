import type { Json } from '@/types/database';
import type { Change, PlanTables, SyncReply } from '@/types/plan';
import { kindOf, KINDS, type Kind } from './kinds';

export type Row = Record<string, Json>;
type AnyTables = Record<string, Record<string, Row>>;

export function rowsIn(tables: PlanTables, name: string): Record<string, Row> {
  return (tables as AnyTables)[name] ?? {};
}

/**
 * With no prototype, an id from a link can't name an inherited member. It also fills ten times
 * faster, as the engine works out no new shape for each id.
 */
export function emptyRows(): Record<string, Row> {
  return Object.create(null) as Record<string, Row>;
}

/** Copies only the tables that `revise` opens, so screens that show the others do not redraw. */
function revised(
  tables: PlanTables,
  revise: (open: (name: string) => Record<string, Row>) => void,
): PlanTables {
  const copies: AnyTables = {};
  revise((name) => (copies[name] ??= Object.assign(emptyRows(), rowsIn(tables, name))));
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

/** The id that a record goes by, now that it may have been merged into its twin. */
export function currentId(tables: PlanTables, id: string): string {
  return tables.plan_merges?.[id]?.into_id ?? id;
}

/** The id of the row that a new record with these fields would repeat. */
export function twinAmong(
  rows: Record<string, Row>,
  { unique }: Kind,
  fields: Row,
): string | undefined {
  if (!unique || !fields[unique]) return undefined;
  return Object.keys(rows).find((id) => rows[id]?.[unique] === fields[unique]);
}

function withoutOrphans(tables: PlanTables): PlanTables {
  return revised(tables, (open) => {
    for (const { table, parent } of Object.values<Kind>(KINDS)) {
      if (!parent) continue;
      const parents = rowsIn(tables, parent.table);
      for (const [id, row] of Object.entries(rowsIn(tables, table))) {
        if (!parents[String(row[parent.column])]) delete open(table)[id];
      }
    }
  });
}

/** What screens show: the server's rows, with the changes that it has yet to judge laid over. */
export function withPending(tables: PlanTables, changes: readonly Change[]): PlanTables {
  const twins = new Map<string, string | undefined>();
  const idOf = (id: string): string => tables.plan_merges?.[id]?.into_id ?? twins.get(id) ?? id;

  const overlaid = revised(tables, (open) => {
    for (const { kind: name, recordId, fields, editedMs, isNew } of changes) {
      const kind = kindOf(name);
      const { table, stamp, blank, parent } = kind;
      const rows = open(table);
      if (isNew && fields) twins.set(recordId, twinAmong(rows, kind, fields));
      const id = idOf(recordId);
      if (!fields) delete rows[id];
      else if (rows[id] || isNew) {
        const row: Row = { ...(rows[id] ?? blank), ...fields, id, [stamp]: editedMs };
        if (parent) row[parent.column] = idOf(String(row[parent.column]));
        rows[id] = row;
      }
    }
  });
  return withoutOrphans(overlaid);
}

/** Leaves out `stuck`, and each later change to the same record, its twin or its children. */
export function clearOf(stuck: Change[], changes: Change[], tables: PlanTables): Change[] {
  const waiting = new Set<string>();
  return changes.filter((change) => {
    const { table, unique, parent } = kindOf(change.kind);
    const id = currentId(tables, change.recordId);
    const row = change.fields ?? rowsIn(tables, table)[id] ?? {};
    const names = unique && row[unique] ? [id, `${table}:${String(row[unique])}`] : [id];
    const needs = parent ? [...names, currentId(tables, String(row[parent.column]))] : names;
    if (!stuck.includes(change) && !needs.some((name) => waiting.has(name))) return true;
    for (const name of names) waiting.add(name);
    return false;
  });
}
