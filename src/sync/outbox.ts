import type { z } from 'zod';
import { UNREADABLE, type UserDisk } from '@/lib/userDisk';

export const OUTBOX_FOLDER = 'outbox:';

/** An ordered queue on disk. Each entry has its own key, so two browser tabs can share it. */
export class Outbox<Entry extends { id: string }> {
  private readonly folder: string;
  private stored: { key: string; entry: Entry }[] = [];
  /** Keys of entries that have left, but are still on disk. */
  private readonly lingering: string[] = [];
  private lastPosition = 0;

  constructor(
    private readonly disk: UserDisk,
    lane: string,
    private readonly shape: z.ZodType,
  ) {
    this.folder = `${OUTBOX_FOLDER}${lane}:`;
  }

  get entries(): Entry[] {
    return this.stored.map(({ entry }) => entry);
  }

  /** Reads what earlier runs left, and gives the number of entries that it could not. */
  async load(): Promise<number> {
    const found = await this.disk.list(this.folder).catch(() => null);
    if (!found) return 1;
    const damaged: string[] = [];
    for (const [key, json] of found) {
      try {
        const entry: unknown = JSON.parse(json);
        this.shape.parse(entry);
        this.stored.push({ key, entry: entry as Entry });
        this.lastPosition = parseInt(key.slice(this.folder.length), 10);
      } catch {
        // One that the disk would not hand over may be readable at the next launch.
        if (json !== UNREADABLE) damaged.push(key);
      }
    }
    await this.disk.removeItems(damaged).catch(() => undefined);
    return found.length - this.stored.length;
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
      await this.write(added);
    } catch (error) {
      await this.disk.removeItems(added.map(({ key }) => key));
      throw error;
    }
    this.stored = [...this.stored, ...added];
  }

  /** Puts each in the place of the entry that has its id. */
  replace(entries: Entry[]): Promise<void> {
    const byId = new Map(entries.map((entry) => [entry.id, entry]));
    this.stored = this.stored.map(({ key, entry }) => ({
      key,
      entry: byId.get(entry.id) ?? entry,
    }));
    return this.write(this.stored.filter(({ entry }) => byId.has(entry.id)));
  }

  /** Takes entries out at once, and off the disk once `resultSaved` has resolved. */
  async remove(ids: string[], resultSaved?: Promise<void>): Promise<void> {
    const leaving = new Set(ids);
    const keys = this.stored.filter(({ entry }) => leaving.has(entry.id)).map(({ key }) => key);
    this.stored = this.stored.filter(({ entry }) => !leaving.has(entry.id));
    // A saved result includes all the earlier ones that could not be saved.
    if (resultSaved) keys.unshift(...this.lingering.splice(0));
    try {
      await resultSaved;
      await this.disk.removeItems(keys);
    } catch (error) {
      this.lingering.push(...keys);
      throw error;
    }
  }

  private write(stored: typeof this.stored): Promise<void> {
    return this.disk.setItems(stored.map(({ key, entry }) => [key, JSON.stringify(entry)]));
  }
}
