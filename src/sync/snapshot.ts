import { z } from 'zod';
import type { UserDisk } from '@/lib/userDisk';
import type { PlanTables } from '@/types/plan';
import { emptyRows, rowsIn, type Row } from './tables';

/** A change that the server would not take, kept until the user has seen why. */
export interface Refusal {
  id: string;
  label: string | null;
  reason: string;
}

export interface ServerTime {
  /** The server's clock when it answered. */
  serverMs: number;
  /** What to add to the device's clock to get the server's. */
  clockOffsetMs: number;
}

/** The plan as the server last reported it. */
export interface Snapshot extends ServerTime {
  tables: PlanTables;
  revision: number;
  refusals: Refusal[];
}

type Head = Omit<Snapshot, 'tables'>;
type Shard = Record<string, Record<string, Row>>;

export const EMPTY_SNAPSHOT: Snapshot = {
  tables: {},
  revision: 0,
  serverMs: 0,
  clockOffsetMs: 0,
  refusals: [],
};

const HEAD_KEY = 'plan:head';
const SHARD_FOLDER = 'plan:rows:';
// Rows are filed under their id's first digit. That keeps each key far below Android's 2 MB,
// and one edit rewrites a sixteenth of the plan.
const SHARD_NAMES = [...'0123456789abcdef'];

const storedHead = z.object({
  revision: z.int().nonnegative(),
  serverMs: z.int(),
  clockOffsetMs: z.int(),
  refusals: z.array(z.object({ id: z.string(), label: z.string().nullable(), reason: z.string() })),
});

async function loadHead(disk: UserDisk): Promise<Head> {
  const json = await disk.getItem(HEAD_KEY);
  return json === null ? EMPTY_SNAPSHOT : storedHead.parse(JSON.parse(json));
}

async function loadTables(disk: UserDisk): Promise<Shard> {
  const shards = await disk.list(SHARD_FOLDER);
  if (shards.length < SHARD_NAMES.length) throw new Error('A shard is missing.');
  const tables: Shard = {};
  for (const [, json] of shards) {
    for (const [name, rows] of Object.entries(JSON.parse(json) as Shard)) {
      if (Object.entries(rows).some(([id, row]) => row.id !== id)) throw new Error('Not rows.');
      Object.assign((tables[name] ??= emptyRows()), rows);
    }
  }
  return tables;
}

/** Damaged rows are all dropped, as the server has them. Only the head holds more than that. */
export async function loadSnapshot(
  disk: UserDisk,
): Promise<{ snapshot: Snapshot; wasDamaged: boolean }> {
  let head: Head = EMPTY_SNAPSHOT;
  try {
    head = await loadHead(disk);
    const tables = head.revision > 0 ? await loadTables(disk) : {};
    return { snapshot: { ...head, tables }, wasDamaged: false };
  } catch {
    return { snapshot: { ...head, tables: {}, revision: 0 }, wasDamaged: true };
  }
}

function headOf({ revision, serverMs, clockOffsetMs, refusals }: Snapshot): string {
  return JSON.stringify({ revision, serverMs, clockOffsetMs, refusals } satisfies Head);
}

/** `changedIds` are the rows that differ from those saved at `savedRevision`. */
export async function saveSnapshot(
  disk: UserDisk,
  savedRevision: number,
  next: Snapshot,
  changedIds: string[],
): Promise<void> {
  const stored = await loadHead(disk).catch(() => null);
  // Another tab may have written since.
  const inStep = savedRevision > 0 && stored?.revision === savedRevision;
  // Rows may be newer than their head, which a pull mends, but never older.
  if (!stored || stored.revision > next.revision)
    await disk.setItem(HEAD_KEY, headOf({ ...next, revision: 0 }));

  const names = inStep ? changedIds.map((id) => id.charAt(0)) : SHARD_NAMES;
  const shards = new Map(names.map((name): [string, Shard] => [name, {}]));
  for (const table of Object.keys(next.tables)) {
    for (const [id, row] of Object.entries(rowsIn(next.tables, table))) {
      const shard = shards.get(id.charAt(0));
      if (shard) (shard[table] ??= emptyRows())[id] = row;
    }
  }
  await disk.setItems(
    [...shards].map(([name, shard]) => [SHARD_FOLDER + name, JSON.stringify(shard)]),
  );
  // Last, so that a crash before it only means pulling the same rows again.
  await disk.setItem(HEAD_KEY, headOf(next));
}
