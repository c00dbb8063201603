import type { Json, Tables } from './database';

type Synced<Row> = Omit<Row, 'revision' | 'wedding_id'>;

export type Profile = Omit<Synced<Tables<'users'>>, 'push_tokens'>;
export type Wedding = Synced<Tables<'weddings'>>;
export type Task = Synced<Tables<'tasks'>>;
export type Guest = Omit<Synced<Tables<'guests'>>, 'status'>;

/** The tables that the device keeps a copy of. */
export type PlanRows = {
  users: Profile;
  weddings: Wedding;
  tasks: Task;
  guests: Guest;
};

export type TableName = keyof PlanRows;
export type PlanTables = { [Name in TableName]?: Record<string, PlanRows[Name]> };

export type Change = {
  id: string;
  kind: string;
  recordId: string;
  /** Null deletes the record. */
  fields: Record<string, Json> | null;
  editedMs: number;
};

export type SyncRequest = { owner: string; since: number; changes: Change[] };

export type SyncReply = {
  verdicts: { id: string; outcome: 'applied' | 'superseded' | 'refused'; reason: string | null }[];
  rows: { [Name in TableName]?: PlanRows[Name][] };
  deletions: { table: TableName; id: string }[];
  revision: number;
  serverMs: number;
};
