import type { Timing } from '@/domain/checklist';
import type { VendorSummary } from './catalogue';
import type { Json, Tables } from './database';

type Synced<Row> = Omit<Row, 'revision' | 'wedding_id'>;

export type Profile = Omit<Synced<Tables<'users'>>, 'push_tokens'>;
export type Wedding = Synced<Tables<'weddings'>>;
export type Task = Synced<Tables<'tasks'>>;
export type ScheduledTask = Task & Timing;
export type Guest = Omit<Synced<Tables<'guests'>>, 'status'>;
export type BudgetItem = Synced<Tables<'budget_items'>>;
export type Payment = Synced<Tables<'payments'>>;
export type WishlistItem = Omit<Synced<Tables<'wishlist_items'>>, 'user_id' | 'vendor'> & {
  /** Only the first photo is kept. */
  vendor: VendorSummary;
};

/** The tables that the device keeps a copy of. */
export type PlanRows = {
  users: Profile;
  weddings: Wedding;
  tasks: Task;
  guests: Guest;
  budget_items: BudgetItem;
  payments: Payment;
  wishlist_items: WishlistItem;
  plan_merges: Omit<Synced<Tables<'plan_merges'>>, 'owner_id'>;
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
  /** What `editedMs` came from: the device's clock, and its error and the time at the last sync. */
  clock?: { readMs: number; offsetMs: number; syncedMs: number };
  /** On the change that makes its record. */
  isNew?: true;
};

export type SyncRequest = { owner: string; since: number; changes: Change[] };

export type SyncReply = {
  verdicts: { id: string; outcome: 'applied' | 'superseded' | 'refused'; reason: string | null }[];
  rows: { [Name in TableName]?: PlanRows[Name][] };
  deletions: { table: TableName; id: string }[];
  revision: number;
  serverMs: number;
};
