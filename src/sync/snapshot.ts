import type { UserDisk } from '@/lib/userDisk';
import type { PlanTables } from '@/types/plan';
import { rowsIn, type Row } from './tables';

/** A change that the server would not take, kept until the user has seen why. */
export interface Refusal {
  id: string;
  label: string | null;
  reason: string;
}

/** The plan as the server last reported it. */
export interface Snapshot {
  tables: PlanTables;
  revision: number;
  /** What to add to the device's clock to get the server's. */
  clockOffsetMs: number;
  refusals: Refusal[];
}

type Head = Omit<Snapshot, 'tables'>;
type Shard = Record<string, Record<string, Row>>;

export const EMPTY_SNAPSHOT: Snapshot = { tables: {}, revision: 0, clockOffsetMs: 0, refusals: [] };

const HEAD_KEY = 'plan:head';
const SHARD_FOLDER = 'plan:rows:';
// Rows are filed under their id's first digit. That keeps each key far below Android's 2 MB,
// and one edit rewrites a sixteenth of the plan.
const SHARD_NAMES = [...'0123456789abcdef'];

/** Gives an empty snapshot if the stored one is damaged: the server has all of it. */
export async function loadSnapshot(disk: UserDisk): Promise<Snapshot> {
  try {
    const [head, shards] = await Promise.all([disk.getItem(HEAD_KEY), disk.list(SHARD_FOLDER)]);
    if (!head || shards.length < SHARD_NAMES.length) return EMPTY_SNAPSHOT;
    const tables: Shard = {};
    for (const [, json] of shards) {
      for (const [name, rows] of Object.entries(JSON.parse(json) as Shard)) {
        Object.assign((tables[name] ??= {}), rows);
      }
    }
    return { ...(JSON.parse(head) as Head), tables };
  } catch {
    return EMPTY_SNAPSHOT;
  }
}

function headOf({ revision, clockOffsetMs, refusals }: Snapshot): string {
  return JSON.stringify({ revision, clockOffsetMs, refusals } satisfies Head);
}

export async function saveSnapshot(
  disk: UserDisk,
  previous: Snapshot,
  next: Snapshot,
  changedIds: string[],
): Promise<void> {
  // After a failed write, or one by another tab, the disk no longer holds `previous`.
  const inStep = (await disk.getItem(HEAD_KEY)) === headOf(previous);
  if (!inStep) await disk.removeItem(HEAD_KEY);

  const names = inStep ? changedIds.map((id) => id.charAt(0)) : SHARD_NAMES;
  const shards = new Map(names.map((name): [string, Shard] => [name, {}]));
  for (const table of Object.keys(next.tables)) {
    for (const [id, row] of Object.entries(rowsIn(next.tables, table))) {
      const shard = shards.get(id.charAt(0));
      if (shard) (shard[table] ??= {})[id] = row;
    }
  }
  await disk.setItems(
    [...shards].map(([name, shard]) => [SHARD_FOLDER + name, JSON.stringify(shard)]),
  );
  // Last, so that a crash before it only means pulling the same rows again.
  await disk.setItem(HEAD_KEY, headOf(next));
}
