import { Problem } from '@/domain/problem';
import { serialised, takingTurns } from '@/lib/turns';
import type { UserDisk } from '@/lib/userDisk';
import type { Change, PlanTables, SyncReply, SyncRequest } from '@/types/plan';
import { LONGEST_ROUND_TRIP_MS, needTimeCheck, retimed } from './editTimes';
import { kindOf, storedChange, type Fields, type KindName } from './kinds';
import { Outbox } from './outbox';
import { sendAll } from './sendAll';
import {
  EMPTY_SNAPSHOT,
  loadSnapshot,
  saveSnapshot,
  type Refusal,
  type ServerTime,
  type Snapshot,
} from './snapshot';
import { clearOf, currentId, rowsIn, twinAmong, withPending, withPulled, type Row } from './tables';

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
  /** The revision that the disk is known to hold whole, or zero. */
  private savedRevision = 0;
  private shown: PlanTables = {};
  private readonly outbox: Outbox<Change>;
  private readonly held = new Set<string>();
  /** A change holds its whole record, so it must start from the result of the one before. */
  private readonly inTurn = takingTurns();
  private readonly afterEarlierSaves = takingTurns();

  constructor(private readonly world: Surroundings) {
    this.outbox = new Outbox(world.disk, 'plan', storedChange);
  }

  /** Tells whether the stored plan was damaged, in which case the next sync pulls it all again. */
  async load(): Promise<{ wasDamaged: boolean }> {
    const [{ snapshot, wasDamaged }, unreadChanges] = await Promise.all([
      loadSnapshot(this.world.disk),
      this.outbox.load(),
    ]);
    this.snapshot = snapshot;
    this.savedRevision = snapshot.revision;
    if (unreadChanges > 0) {
      const lost = { id: this.world.newId(), label: null, reason: 'storage_damaged' };
      const warned = { ...snapshot, refusals: [...snapshot.refusals, lost] };
      // A full disk must not stop the launch, and the warning shows either way.
      await this.replaceSnapshot(warned, []).catch(() => undefined);
    }
    this.publish();
    return { wasDamaged };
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
    return this.updateMany(kind, { [id]: edits });
  }

  /** Takes the edits by record id, and keeps all of them or none. */
  updateMany<Name extends KindName>(
    kind: Name,
    editsById: Record<string, Partial<Fields<Name>>>,
  ): Promise<void> {
    return this.inTurn(async () => {
      const changes = Object.entries(editsById).map(([id, edits]) => {
        const row = this.rowOf(kind, id);
        if (!row) throw new Problem('record_missing');
        return this.change(kind, id, { ...row, ...edits });
      });
      await this.enqueue(changes);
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
    await this.checkEditTimes();
    await sendAll({
      sendable: (stuck) => this.sendable(stuck),
      send: async (changes) =>
        this.accept(changes, await this.ask(changes, this.snapshot.revision)),
      refuse: (change, reason) => this.refuse(change, reason),
    });
  });

  private async ask(changes: Change[], since: number): Promise<SyncReply & ServerTime> {
    const { disk, exchange, now } = this.world;
    const askedMs = now();
    const reply = await exchange({
      owner: disk.userId,
      since,
      changes: changes.map((change) => ({ ...change, clock: undefined })),
    });
    const isStale = now() - askedMs > LONGEST_ROUND_TRIP_MS;
    const clockOffsetMs = isStale ? this.snapshot.clockOffsetMs : reply.serverMs - now();
    return { ...reply, clockOffsetMs };
  }

  private async checkEditTimes(): Promise<void> {
    if (!needTimeCheck(this.outbox.entries, this.world.now() + this.snapshot.clockOffsetMs)) return;
    // Pushes and pulls nothing, so it only asks the time.
    const { serverMs, clockOffsetMs } = await this.ask([], Number.MAX_SAFE_INTEGER);
    await this.inTurn(async () => {
      this.snapshot = { ...this.snapshot, serverMs, clockOffsetMs };
      const mended = retimed(this.outbox.entries, serverMs, clockOffsetMs);
      // On a full disk they are still sent as mended.
      await this.outbox.replace(mended).catch(() => undefined);
      this.publish();
    });
  }

  private refuse(change: Change, reason: string): Promise<void> {
    const verdicts = [{ id: change.id, outcome: 'refused' as const, reason }];
    return this.accept([change], { ...this.snapshot, verdicts, rows: {}, deletions: [] });
  }

  private async accept(sent: Change[], reply: SyncReply & ServerTime): Promise<void> {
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
        serverMs: reply.serverMs,
        clockOffsetMs: reply.clockOffsetMs,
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
    const { clockOffsetMs: offsetMs, serverMs: syncedMs } = this.snapshot;
    const readMs = this.world.now();
    return {
      id: this.world.newId(),
      kind,
      recordId,
      fields: row && Object.fromEntries(columns.map((column) => [column, row[column] ?? null])),
      // An edit always comes after the version that it was made from, whatever the clocks say.
      editedMs: Math.max(readMs + offsetMs, seenMs + 1),
      clock: { readMs, offsetMs, syncedMs },
    };
  }

  private async enqueue(changes: Change[]): Promise<void> {
    await this.outbox.add(changes);
    this.publish();
  }

  private replaceSnapshot(next: Snapshot, changedIds: string[]): Promise<void> {
    this.snapshot = next;
    return this.afterEarlierSaves(async () => {
      const { savedRevision } = this;
      this.savedRevision = 0;
      await saveSnapshot(this.world.disk, savedRevision, next, changedIds);
      this.savedRevision = next.revision;
    });
  }

  private publish(): void {
    const { tables, revision, refusals } = this.snapshot;
    const waiting = this.outbox.entries;
    this.shown = withPending(tables, waiting);
    this.world.onView({ tables: this.shown, revision, refusals, waiting: waiting.length });
  }

  private sendable(stuck: Change[]): Change[] {
    const released = this.outbox.entries.filter(({ id }) => !this.held.has(id));
    return clearOf(stuck, released, this.snapshot.tables);
  }

  private rowOf(kind: string, id: string): Row | undefined {
    return rowsIn(this.shown, kindOf(kind).table)[currentId(this.shown, id)];
  }

  private labelOf(change: Change | undefined): string | null {
    const row = change && (this.rowOf(change.kind, change.recordId) ?? change.fields);
    const label = row?.name ?? row?.title ?? row?.label ?? row?.note;
    return typeof label === 'string' ? label : null;
  }
}
