import { z } from 'zod';

/** `catalogue` is public. `dresses` is private, and read through signed links. */
export type Bucket = 'catalogue' | 'dresses';

export const LONGEST_SIDE = { full: 2048, thumbnail: 440 };

export function thumbnailPath(path: string): string {
  return path.replace(/\.\w+$/, '.thumb$&');
}

interface Size {
  width: number;
  height: number;
}

/** Keeps the shape, and never enlarges. */
export function fitWithin({ width, height }: Size, longestSide: number): Size {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** A photo as a form holds it. */
export interface FormPhoto {
  path: string;
  state: 'uploading' | 'failed' | 'stored';
}

export function storedPhotos(paths: string[] = []): FormPhoto[] {
  return paths.map((path) => ({ path, state: 'stored' }));
}

/** Gives the photos' paths, once every one is in Storage. */
export function photoList({ required = false } = {}): z.ZodType<string[], FormPhoto[]> {
  const noneIs = (state: FormPhoto['state']) => (photos: FormPhoto[]) =>
    photos.every((photo) => photo.state !== state);
  return z
    .array(z.custom<FormPhoto>())
    .min(required ? 1 : 0, 'photo_required')
    .refine(noneIs('failed'), 'photos_failed')
    .refine(noneIs('uploading'), 'photos_uploading')
    .transform((photos) => photos.map(({ path }) => path));
}
