import { Problem } from '@/domain/problem';
import type { UserDisk } from '@/lib/userDisk';
import type { Change, PlanTables, SyncReply, SyncRequest } from '@/types/plan';
import { kindOf, type Fields, type KindName } from './kinds';
import { Outbox } from './outbox';
import { serialised } from './serialised';
import {
  EMPTY_SNAPSHOT,
  loadSnapshot,
  saveSnapshot,
  type Refusal,
  type Snapshot,
} from './snapshot';
import { currentId, rowsIn, twinAmong, withPending, withPulled, type Row } from './tables';

const CHANGES_PER_CALL = 200;
const LONGEST_ROUND_TRIP_MS = 30_000;

type Settle = (choice: 'send' | 'undo') => Promise<void>;

export interface PlanView {
  tables: PlanTables;
  /** Zero until the first pull, before which a missing row means nothing. */
  revision: number;
  waiting: number;
  refusals: Refusal[];
}

interface Surroundings {
  disk: UserDisk;
  exchange: (request: SyncRequest) => Promise<SyncReply>;
  now: () => number;
  newId: () => string;
  onView: (view: PlanView) => void;
}

/** One device's copy of a plan: edited at once, and reconciled whenever `sync` gets through. */
export class Replica {
  private snapshot = EMPTY_SNAPSHOT;
  private shown: PlanTables = {};
  private readonly outbox: Outbox<Change>;
  private readonly held = new Set<string>();
  private lastEdit: Promise<unknown> = Promise.resolve();

  constructor(private readonly world: Surroundings) {
    this.outbox = new Outbox(world.disk, 'plan');
  }

  async load(): Promise<void> {
    const [snapshot, damaged] = await Promise.all([
      loadSnapshot(this.world.disk),
      this.outbox.load(),
    ]);
    const lost = damaged
      ? [{ id: this.world.newId(), label: null, reason: 'storage_damaged' }]
      : [];
    this.snapshot = { ...snapshot, refusals: [...snapshot.refusals, ...lost] };
    this.publish();
  }

  /** Gives the records' ids once they are on disk. One that has a twin is written over that. */
  create<Name extends KindName>(kind: Name, records: Fields<Name>[]): Promise<string[]> {
    return this.inTurn(async () => {
      const { table, limit } = kindOf(kind);
      const rows = rowsIn(this.shown, table);
      const changes = (records as Row[]).map((fields): Change => {
        const twin = twinAmong(rows, kindOf(kind), fields);
        if (twin) return this.change(kind, twin, fields);
        return { ...this.change(kind, this.world.newId(), fields), isNew: true };
      });
      const added = changes.filter(({ isNew }) => isNew).length;
      if (limit && added > 0 && Object.keys(rows).length + added > limit.rows) {
        throw new Problem(limit.problem);
      }
      await this.enqueue(changes);
      return changes.map(({ recordId }) => recordId);
    });
  }

  update<Name extends KindName>(
    kind: Name,
    id: string,
    edits: Partial<Fields<Name>>,
  ): Promise<void> {
    return this.inTurn(async () => {
      const row = this.rowOf(kind, id);
      if (!row) throw new Problem('record_missing');
      await this.enqueue([this.change(kind, id, { ...row, ...edits })]);
    });
  }

  /**
   * Deletion is final, so it is held back until the function that this gives settles it.
   * Gives null if the records had already gone.
   */
  remove(kind: KindName, ids: string[]): Promise<Settle | null> {
    return this.inTurn(async (): Promise<Settle | null> => {
      const changes = ids
        .filter((id) => this.rowOf(kind, id))
        .map((id) => this.change(kind, id, null));
      if (changes.length === 0) return null;
      for (const { id } of changes) this.held.add(id);
      await this.enqueue(changes);
      return async (choice) => {
        const stillHeld = changes.map(({ id }) => id).filter((id) => this.held.delete(id));
        if (choice === 'send') return;
        await this.outbox.remove(stillHeld);
        this.publish();
      };
    });
  }

  async forgetRefusals(): Promise<void> {
    const saved = this.replaceSnapshot({ ...this.snapshot, refusals: [] }, []);
    this.publish();
    await saved;
  }

  /** Pushes all that is waiting and pulls what is new. If it throws, the changes are still kept. */
  readonly sync = serialised(async () => {
    do {
      const { disk, exchange, now } = this.world;
      const changes = this.sendable().slice(0, CHANGES_PER_CALL);
      const askedMs = now();
      const reply = await exchange({ owner: disk.userId, since: this.snapshot.revision, changes });
      // A reply that waited while the app was suspended no longer tells the time.
      const isStale = now() - askedMs > LONGEST_ROUND_TRIP_MS;
      const clockOffsetMs = isStale ? this.snapshot.clockOffsetMs : reply.serverMs - now();
      await this.accept(changes, reply, clockOffsetMs);
    } while (this.sendable().length > 0);
  });

  private async accept(sent: Change[], reply: SyncReply, clockOffsetMs: number): Promise<void> {
    const refused = reply.verdicts
      .filter(
        ({ outcome, id }) =>
          outcome === 'refused' && !this.snapshot.refusals.some((known) => known.id === id),
      )
      .map(({ id, reason }) => ({
        id,
        label: this.labelOf(sent.find((change) => change.id === id)),
        reason: reason || 'invalid_input',
      }));
    const saved = this.replaceSnapshot(
      {
        tables: withPulled(this.snapshot.tables, reply),
        revision: reply.revision,
        clockOffsetMs,
        refusals: refused.length ? [...this.snapshot.refusals, ...refused] : this.snapshot.refusals,
      },
      [...Object.values(reply.rows).flat(), ...reply.deletions].map(({ id }) => id),
    );
    const removed = this.outbox.remove(
      sent.map(({ id }) => id),
      saved,
    );
    this.publish();
    await removed;
  }

  private change(kind: KindName, recordId: string, row: Row | null): Change {
    const { columns, stamp } = kindOf(kind);
    const seenMs = Number(this.rowOf(kind, recordId)?.[stamp] ?? 0);
    return {
      id: this.world.newId(),
      kind,
      recordId,
      fields: row && Object.fromEntries(columns.map((column) => [column, row[column] ?? null])),
      // An edit always comes after the version that it was made from, whatever the clocks say.
      editedMs: Math.max(this.world.now() + this.snapshot.clockOffsetMs, seenMs + 1),
    };
  }

  /** A change holds its whole record, so it must start from the result of the one before. */
  private inTurn<Result>(edit: () => Promise<Result>): Promise<Result> {
    const result = this.lastEdit.then(edit);
    this.lastEdit = result.catch(() => undefined);
    return result;
  }

  private async enqueue(changes: Change[]): Promise<void> {
    await this.outbox.add(changes);
    this.publish();
  }

  private replaceSnapshot(next: Snapshot, changedIds: string[]): Promise<void> {
    const previous = this.snapshot;
    this.snapshot = next;
    return saveSnapshot(this.world.disk, previous, next, changedIds);
  }

  private publish(): void {
    const { tables, revision, refusals } = this.snapshot;
    const waiting = this.outbox.entries;
    this.shown = withPending(tables, waiting);
    this.world.onView({ tables: this.shown, revision, refusals, waiting: waiting.length });
  }

  private sendable(): Change[] {
    return this.outbox.entries.filter(({ id }) => !this.held.has(id));
  }

  private rowOf(kind: string, id: string): Row | undefined {
    return rowsIn(this.shown, kindOf(kind).table)[currentId(this.shown, id)];
  }

  private labelOf(change: Change | undefined): string | null {
    const row = change && this.rowOf(change.kind, change.recordId);
    const label = row?.name ?? row?.title ?? row?.label;
    return typeof label === 'string' ? label : null;
  }
}
