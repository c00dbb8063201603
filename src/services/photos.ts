import { thumbnailPath, type Bucket } from '@/domain/photos';
import { Problem } from '@/domain/problem';
import type { PreparedPhoto } from '@/lib/photoLibrary';
import { storageOver, supabase } from '@/lib/supabase';
import { uploadFetch, type Watch } from '@/lib/uploadFetch';
import { dataOf } from './dataOf';

export const SIGNED_FOR_SECONDS = 3600;
/** A file never changes, so it may be cached for a year. */
const CACHED_FOR_SECONDS = '31536000';

export function publicPhotoUrl(bucket: Bucket, path: string): string {
  return supabase().storage.from(bucket).getPublicUrl(path).data.publicUrl;
}

export async function signPhotoUrl(bucket: Bucket, path: string): Promise<string> {
  const { data, error } = await supabase()
    .storage.from(bucket)
    .createSignedUrl(path, SIGNED_FOR_SECONDS);
  if (!error) return data.signedUrl;
  const refused = error.status !== undefined && error.status < 500;
  throw new Problem(refused ? 'record_missing' : 'unreachable', { cause: error });
}

// On a phone, the SDK would send a Blob as an empty form. An ArrayBuffer goes as it is.
async function bytesOf(file: string): Promise<ArrayBuffer> {
  return (await fetch(file)).arrayBuffer();
}

async function reasonForRefusal(bucket: Bucket): Promise<string> {
  const reason = bucket === 'dresses' && (await dataOf(supabase().rpc('dress_upload_refusal')));
  return reason || 'not_allowed';
}

async function uploadFile(
  bucket: Bucket,
  path: string,
  bytes: ArrayBuffer,
  watch: Watch,
): Promise<void> {
  const { error } = await storageOver(uploadFetch(watch))
    .from(bucket)
    .upload(path, bytes, {
      contentType: `image/${path.split('.').pop()}`,
      cacheControl: CACHED_FOR_SECONDS,
    });
  // Paths are random, so a file already there is from a try whose answer was lost.
  if (!error || error.statusCode === '409') return;
  if ('originalError' in error && error.originalError instanceof Problem) throw error.originalError;
  const code = error.statusCode === '403' ? await reasonForRefusal(bucket) : 'server';
  throw new Problem(code, { cause: error });
}

/** Stores a photo beside its thumbnail. `onShare` hears how much has gone, from 0 to 1. */
export async function uploadPhoto(
  bucket: Bucket,
  path: string,
  photo: PreparedPhoto,
  onShare: (share: number) => void,
  signal: AbortSignal,
): Promise<void> {
  const [thumbnail, full] = await Promise.all([bytesOf(photo.thumbnail), bytesOf(photo.full)]);
  const after = (earlier: number): Watch => ({
    onProgress: (sent) => onShare((earlier + sent) / (thumbnail.byteLength + full.byteLength)),
    signal,
  });
  await uploadFile(bucket, thumbnailPath(path), thumbnail, after(0));
  await uploadFile(bucket, path, full, after(thumbnail.byteLength));
}

/**
 * Deletes those of these photos that no row uses. It never throws: whatever it misses, a later
 * call finds once the files are a week old.
 */
export async function releasePhotos(bucket: Bucket, paths: string[]): Promise<void> {
  const files = await dataOf(
    supabase().rpc('unused_photo_files', { bucket, released: paths }),
  ).catch(() => []);
  if (files.length > 0) await supabase().storage.from(bucket).remove(files);
}
