import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { Problem } from '@/domain/problem';

/** Part of every key. Raise it, with a migration, when a stored shape changes. */
export const CACHE_PREFIX = 'irie:v1';

/** What `list` gives for a value that the device fails to read. No JSON parser accepts it. */
export const UNREADABLE = 'unreadable';

export type DeviceStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/** One user's corner of the device's storage. */
export class UserDisk {
  private readonly prefix: string;
  private closed = false;

  constructor(
    private readonly storage: DeviceStorage,
    readonly userId: string,
  ) {
    this.prefix = `${CACHE_PREFIX}:${userId}:`;
  }

  async getItem(key: string): Promise<string | null> {
    const [entry] = await this.storage.multiGet([this.prefix + key]);
    return entry?.[1] ?? null;
  }

  /** For what the app can do without. Undefined if it is missing, unreadable or not of that shape. */
  async getJson<Value>(
    key: string,
    shape: { parse: (value: unknown) => unknown },
  ): Promise<Value | undefined> {
    try {
      const value: unknown = JSON.parse((await this.getItem(key)) ?? '');
      shape.parse(value);
      return value as Value;
    } catch {
      return undefined;
    }
  }

  /** The entries whose keys start with `folder`, in key order. */
  async list(folder: string): Promise<[key: string, value: string][]> {
    const keys = (await this.keys()).filter((key) => key.startsWith(folder)).sort();
    const entries = await this.readAll(keys.map((key) => this.prefix + key));
    return entries.flatMap(([key, value]) =>
      value === null ? [] : [[key.slice(this.prefix.length), value]],
    );
  }

  setItem(key: string, value: string): Promise<void> {
    return this.setItems([[key, value]]);
  }

  async setItems(entries: [key: string, value: string][]): Promise<void> {
    if (this.closed || entries.length === 0) return;
    try {
      await this.storage.multiSet(entries.map(([key, value]) => [this.prefix + key, value]));
    } catch (cause) {
      throw new Problem('storage_full', { cause });
    }
  }

  removeItem(key: string): Promise<void> {
    return this.removeItems([key]);
  }

  async removeItems(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.storage.multiRemove(keys.map((key) => this.prefix + key));
  }

  /** Also ignores later writes, so a reply still on its way leaves nothing behind. */
  async wipe(exceptFolder?: string): Promise<void> {
    this.closed = true;
    const keys = await this.keys();
    await this.removeItems(keys.filter((key) => !exceptFolder || !key.startsWith(exceptFolder)));
  }

  /** One bad value fails a whole `multiGet`, and must not hide the others. */
  private async readAll(keys: string[]): ReturnType<DeviceStorage['multiGet']> {
    try {
      return await this.storage.multiGet(keys);
    } catch {
      if (keys.length === 1) return keys.map((key) => [key, UNREADABLE]);
      return (await Promise.all(keys.map((key) => this.readAll([key])))).flat();
    }
  }

  private async keys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }
}
