import type { Bucket } from '@/domain/photos';
import { Problem } from '@/domain/problem';
import { supabase } from '@/lib/supabase';

export const SIGNED_FOR_SECONDS = 3600;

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
