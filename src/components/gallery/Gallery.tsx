import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Bucket } from '@/domain/photos';
import { t } from '@/i18n';
import { Art, type Scene } from '../ui/Art';
import { Photo, type Fit } from '../ui/Photo';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';

interface Props {
  title: string;
  bucket: Bucket;
  paths: string[];
  fallback: Scene;
}

/** Fills its parent with photos to swipe through. A tap opens them full screen. */
export function Gallery({ title, bucket, paths, fallback }: Props): ReactNode {
  const [wanted, setWanted] = useState(0);
  const [enlarged, setEnlarged] = useState(false);
  const total = paths.length;
  if (total === 0) return <Art scene={fallback} className="flex-1" />;

  const index = Math.min(wanted, total - 1);
  const position = { count: total, index, onIndex: setWanted };
  const photo = (page: number, fit: Fit): ReactNode => (
    <Photo
      bucket={bucket}
      path={paths[page]}
      fallback={fallback}
      full={page === index}
      fit={fit}
      className="flex-1"
    />
  );

  return (
    <>
      <PhotoPager
        {...position}
        renderPage={(page) => (
          <>
            {photo(page, 'cover')}
            {/* Only here, or focus coming back from the viewer would scroll to the page that it left. */}
            {page === index && (
              <Tap
                aria-label={t('photos.enlarge', { number: page + 1, total })}
                onPress={() => setEnlarged(true)}
                className="absolute inset-0 active:bg-scrim active:opacity-20"
              />
            )}
          </>
        )}
      />
      {total > 1 && (
        <View
          aria-hidden
          className="pointer-events-none absolute bottom-3 right-3.5 rounded-full bg-tile px-2.5 py-0.5"
        >
          <Text variant="control" tone="on-tile">
            {t('photos.counter', { number: index + 1, total })}
          </Text>
        </View>
      )}
      {enlarged && (
        <PhotoViewer
          {...position}
          title={title}
          renderPage={(page) => photo(page, 'contain')}
          onClose={() => setEnlarged(false)}
        />
      )}
    </>
  );
}
