/** `catalogue` is public. `dresses` is private, and read through signed links. */
export type Bucket = 'catalogue' | 'dresses';

export function thumbnailPath(path: string): string {
  return path.replace(/\.\w+$/, '.thumb$&');
}
