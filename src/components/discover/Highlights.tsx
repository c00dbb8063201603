import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePosts } from '@/hooks/advice/usePosts';
import { useLiveListings } from '@/hooks/dresses/useListings';
import { useRealWeddings } from '@/hooks/realWeddings/useRealWeddings';
import { t } from '@/i18n';
import { FirstPosts } from '../advice/PostRow';
import { DressTile } from '../dresses/DressTile';
import { LatestWedding } from '../realWeddings/LatestWedding';
import { EmptyState } from '../ui/EmptyState';
import { LoadFailure } from '../ui/LoadFailure';
import { Shelf } from '../ui/Shelf';
import { Bone, Skeleton } from '../ui/Skeleton';

function Loading(): ReactNode {
  return (
    <Skeleton>
      <View className="gap-4 py-4">
        <Bone className="h-4 w-1/3" />
        <Bone className="aspect-[16/10] w-full rounded-[20px] md:aspect-[5/2]" />
        <Bone className="h-4 w-2/5" />
        <View className="flex-row gap-3">
          {[0, 1, 2].map((place) => (
            <Bone key={place} className="h-44 flex-1 rounded-2xl" />
          ))}
        </View>
      </View>
    </Skeleton>
  );
}

/** The newest of each kind. Each shares its query with its own screen, so "See all" opens at once. */
export function Highlights(): ReactNode {
  const weddings = useRealWeddings();
  const listings = useLiveListings();
  const posts = usePosts();
  const queries = [weddings, listings, posts];
  const missing = queries.filter(({ data }) => !data);

  // They appear together, so that none moves from under a thumb.
  if (missing.some(({ error, isPaused }) => !error && !isPaused)) return <Loading />;
  if (queries.every(({ data }) => data?.length === 0))
    return (
      <EmptyState
        picture="bouquet"
        title={t('discover.none.title')}
        message={t('discover.none.message')}
      />
    );
  return (
    <>
      <LatestWedding weddings={weddings.data} />
      <Shelf
        title={t('dresses.title')}
        href="/dresses"
        items={listings.data}
        tileWidth={136}
        renderTile={(listing) => <DressTile listing={listing} />}
      />
      <FirstPosts title={t('advice.title')} posts={posts.data} />
      {missing[0] && (
        <LoadFailure
          error={missing[0].error}
          onRetry={() => missing.forEach((query) => void query.refetch())}
        />
      )}
    </>
  );
}
