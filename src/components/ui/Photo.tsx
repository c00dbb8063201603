import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { thumbnailPath, type Bucket } from '@/domain/photos';
import { usePhotoUrl } from '@/hooks/usePhotoUrl';
import { useConnection } from '@/store/connection';
import { Art, type Scene } from './Art';

export type Fit = 'cover' | 'contain';

interface FileProps {
  bucket: Bucket;
  path: string;
  fit: Fit;
  instead?: ReactNode;
}

function StoredImage({ bucket, path, fit, instead }: FileProps): ReactNode {
  const { url, unavailable } = usePhotoUrl(bucket, path);
  const online = useConnection((connection) => connection.online);
  const [failure, setFailure] = useState<{ url: string; online: boolean } | null>(null);
  // A new link or a change of connection earns another try.
  if (failure && (failure.url !== url || failure.online !== online)) setFailure(null);

  if (unavailable || failure) return instead;
  if (!url) return null;
  // Signed links change and files never do, so the phone caches by path.
  const cacheKey = `${bucket}/${path}`;
  return (
    <Image
      alt=""
      source={{ uri: url, cacheKey }}
      recyclingKey={cacheKey}
      cachePolicy="memory-disk"
      contentFit={fit}
      onError={() => setFailure({ url, online })}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface Props {
  bucket: Bucket;
  path: string | null | undefined;
  /** Drawn when there is no photo, or it can't load. */
  fallback: Scene;
  /** Loads the full picture over its thumbnail. */
  full?: boolean;
  fit?: Fit;
  className: string;
}

/** A photo from Storage, filling the box that `className` gives it. */
export function Photo({
  bucket,
  path,
  fallback,
  full,
  fit = 'cover',
  className,
}: Props): ReactNode {
  if (!path) return <Art scene={fallback} className={className} />;
  return (
    <View
      aria-hidden
      className={twJoin('overflow-hidden', fit === 'cover' && 'bg-accent-soft', className)}
    >
      <StoredImage
        bucket={bucket}
        path={thumbnailPath(path)}
        fit={fit}
        instead={<Art scene={fallback} className="absolute inset-0" />}
      />
      {full && <StoredImage bucket={bucket} path={path} fit={fit} />}
    </View>
  );
}
