import type { UserDisk } from '@/lib/userDisk';

export const OUTBOX_FOLDER = 'outbox:';

/** An ordered queue on disk. Each entry has its own key, so two browser tabs can share it. */
export class Outbox<Entry extends { id: string }> {
  private readonly folder: string;
  private stored: { key: string; entry: Entry }[] = [];
  private lastPosition = 0;

  constructor(
    private readonly disk: UserDisk,
    lane: string,
  ) {
    this.folder = `${OUTBOX_FOLDER}${lane}:`;
  }

  get entries(): Entry[] {
    return this.stored.map(({ entry }) => entry);
  }

  /** Reads what earlier runs left, and gives the number of entries that were damaged. */
  async load(): Promise<number> {
    const damaged: string[] = [];
    for (const [key, json] of await this.disk.list(this.folder)) {
      try {
        this.stored.push({ key, entry: JSON.parse(json) as Entry });
        this.lastPosition = parseInt(key.slice(this.folder.length), 10);
      } catch {
        damaged.push(key);
      }
    }
    await this.disk.removeItems(damaged);
    return damaged.length;
  }

  /** Keeps all of the entries, or throws and keeps none. */
  async add(entries: Entry[]): Promise<void> {
    const added = entries.map((entry) => {
      // Stays in order even if the clock is put back.
      this.lastPosition = Math.max(Date.now(), this.lastPosition + 1);
      return {
        key: `${this.folder}${String(this.lastPosition).padStart(15, '0')}:${entry.id}`,
        entry,
      };
    });
    try {
      await this.disk.setItems(added.map(({ key, entry }) => [key, JSON.stringify(entry)]));
    } catch (error) {
      await this.disk.removeItems(added.map(({ key }) => key));
      throw error;
    }
    this.stored = [...this.stored, ...added];
  }

  /** Takes entries out at once, and off the disk once `resultSaved` has resolved. */
  async remove(ids: string[], resultSaved?: Promise<void>): Promise<void> {
    const leaving = new Set(ids);
    const keys = this.stored.filter(({ entry }) => leaving.has(entry.id)).map(({ key }) => key);
    this.stored = this.stored.filter(({ entry }) => !leaving.has(entry.id));
    await resultSaved;
    await this.disk.removeItems(keys);
  }
}
