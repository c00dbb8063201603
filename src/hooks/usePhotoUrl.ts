import { useQuery } from '@tanstack/react-query';
import type { Bucket } from '@/domain/photos';
import { publicPhotoUrl, SIGNED_FOR_SECONDS, signPhotoUrl } from '@/services/photos';

/** A browser caches by URL, so a signed one is reused for most of its life. */
const REUSED_FOR_MS = SIGNED_FOR_SECONDS * 1000 * 0.9;

export function usePhotoUrl(bucket: Bucket, path: string): { url?: string; unavailable: boolean } {
  const isPublic = bucket === 'catalogue';
  const { data, isError, isPaused } = useQuery({
    queryKey: ['photo', bucket, path],
    queryFn: () => signPhotoUrl(bucket, path),
    enabled: !isPublic,
    staleTime: REUSED_FOR_MS,
    gcTime: REUSED_FOR_MS,
  });
  if (isPublic) return { url: publicPhotoUrl(bucket, path), unavailable: false };
  return { url: data, unavailable: !data && (isError || isPaused) };
}
