import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { isProblem, Problem } from '@/domain/problem';
import { describeError, t } from '@/i18n';
import type { UserDisk } from '@/lib/userDisk';
import { exchangePlan } from '@/services/plan';
import type { Fields, KindName } from '@/sync/kinds';
import { Replica, type PlanView } from '@/sync/replica';
import type { PlanRows, TableName } from '@/types/plan';
import { requireOnline } from './connection';
import { attempt, offer, toast } from './feedback';
import type { Lane } from './lanes';

interface Plan extends PlanView {
  /** Why the last sync failed, if it did. */
  failure: unknown;
}

const NO_PLAN: Plan = { tables: {}, revision: 0, waiting: 0, refusals: [], failure: null };

export const usePlan = create<Plan>(() => NO_PLAN);

/** For actions. A screen calls `usePlanRows`, which redraws it. */
export function planRows<Name extends TableName>(table: Name): PlanRows[Name][] {
  return Object.values<PlanRows[Name]>(usePlan.getState().tables[table] ?? {});
}

export function isStaff(): boolean {
  return planRows('users')[0]?.role === 'staff';
}

let replica: Replica | null = null;

function currentReplica(): Replica {
  if (!replica) throw new Problem('signed_out');
  return replica;
}

async function openPlan(disk: UserDisk): Promise<void> {
  const opened: Replica = new Replica({
    disk,
    exchange: exchangePlan,
    now: () => Date.now(),
    newId: randomUUID,
    onView: (view) => replica === opened && usePlan.setState(view),
  });
  replica = opened;
  if ((await opened.load()).wasDamaged) toast(describeError('cache_damaged'));
}

function closePlan(): void {
  replica = null;
  usePlan.setState(NO_PLAN);
}

/** Resolves once the server has everything that was waiting. */
export async function syncPlan(): Promise<void> {
  const syncing = currentReplica();
  let failure: unknown = null;
  try {
    requireOnline();
    await syncing.sync();
  } catch (error) {
    failure = error;
    const wasFull = isProblem(usePlan.getState().failure, 'storage_full');
    if (isProblem(error, 'storage_full') && !wasFull) toast(describeError('cache_full'));
    throw error;
  } finally {
    if (replica === syncing) usePlan.setState({ failure });
  }
}

/** Syncs only if something is waiting. */
export async function flushPlan(): Promise<void> {
  if (usePlan.getState().waiting > 0) await syncPlan();
}

/** Starts once the edit has been drawn. */
function syncInBackground(): void {
  // The failure is in the store, and the heartbeat tries again.
  setTimeout(() => void syncPlan().catch(() => undefined));
}

export async function createRecords<Name extends KindName>(
  kind: Name,
  records: Fields<Name>[],
): Promise<string[]> {
  const ids = await currentReplica().create(kind, records);
  syncInBackground();
  return ids;
}

export async function updateRecord<Name extends KindName>(
  kind: Name,
  id: string,
  edits: Partial<Fields<Name>>,
): Promise<void> {
  await currentReplica().update(kind, id, edits);
  syncInBackground();
}

export async function updateRecords<Name extends KindName>(
  kind: Name,
  editsById: Record<string, Partial<Fields<Name>>>,
): Promise<void> {
  await currentReplica().updateMany(kind, editsById);
  syncInBackground();
}

/** Hides the records at once, and deletes them when the offer to undo has gone. */
export async function deleteRecords(kind: KindName, ids: string[], message: string): Promise<void> {
  const settle = await currentReplica().remove(kind, ids);
  if (!settle) return;
  attempt(
    offer(message, t('common.undo'))
      .then((undone) => settle(undone ? 'undo' : 'send'))
      .then(syncInBackground),
  );
}

/** For a deletion that the user has confirmed, so there is no Undo. */
export async function deleteRecordForGood(kind: KindName, id: string): Promise<void> {
  const settle = await currentReplica().remove(kind, [id]);
  await settle?.('send');
  syncInBackground();
}

export function forgetRefusals(): void {
  attempt(currentReplica().forgetRefusals());
}

export const planLane: Lane = { open: openPlan, close: closePlan, flush: flushPlan };
