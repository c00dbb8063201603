import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename } from 'node:fs/promises';
import sharp from 'sharp';
import { thumbnailPath, type Bucket } from '@/domain/photos';
import type { Account } from './accounts';

const CACHE = '.local/art';
const LONGEST_SIDE = { full: 1200, thumbnail: 440 };

const uploads = new Map<string, Promise<unknown>>();

async function render(drawing: string, name: string, side: number): Promise<Buffer> {
  const file = `${CACHE}/${name}-${side}.webp`;
  if (!existsSync(file)) {
    // Renamed once whole, so that an interrupted run leaves no half picture in the cache.
    const draft = `${file}.${process.pid}`;
    await mkdir(CACHE, { recursive: true });
    await sharp(Buffer.from(drawing))
      .resize(side, side, { fit: 'inside' })
      .removeAlpha()
      .webp({ quality: 70, effort: 2 })
      .toFile(draft);
    await rename(draft, file);
  }
  return readFile(file);
}

/**
 * Stores SVG drawings as `account`'s photos, each with its thumbnail, and gives their paths.
 * A drawing that is asked for again is stored once, so many rows can share a small pool.
 */
export function uploadPictures(
  account: Account,
  bucket: Bucket,
  drawings: string[],
): Promise<string[]> {
  return Promise.all(
    drawings.map(async (drawing) => {
      const name = createHash('sha1').update(drawing).digest('hex').slice(0, 16);
      const path = `${account.id}/${name}.webp`;
      const store = async (file: string, side: number): Promise<void> => {
        const { error } = await account.api.storage
          .from(bucket)
          .upload(file, await render(drawing, name, side), {
            contentType: 'image/webp',
            cacheControl: '31536000',
          });
        if (error) throw new Error(`Could not upload ${file}.`, { cause: error });
      };
      const key = `${bucket}/${path}`;
      if (!uploads.has(key))
        uploads.set(
          key,
          Promise.all([
            store(path, LONGEST_SIDE.full),
            store(thumbnailPath(path), LONGEST_SIDE.thumbnail),
          ]),
        );
      await uploads.get(key);
      return path;
    }),
  );
}
