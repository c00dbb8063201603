import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useReviewQueue } from '@/hooks/dresses/useListings';
import { t } from '@/i18n';
import { formatDayOf } from '@/store/clock';
import { ListingRow } from '../dresses/ListingRow';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { PagedGrid } from '../ui/PagedGrid';
import { Bone } from '../ui/Skeleton';

export function ReviewQueue(): ReactNode {
  return (
    <PagedGrid
      wideTiles
      query={useReviewQueue()}
      tileSkeleton={<Bone className="h-[92px] rounded-2xl" />}
      renderTile={(listing) => (
        <Card>
          <ListingRow
            listing={listing}
            note={t('selling.moderation.waitingSince', {
              day: formatDayOf(listing.submitted_at, 'shortWithYear'),
            })}
            onPress={() => router.push(`/staff/moderation/${listing.id}`)}
          />
        </Card>
      )}
      empty={
        <EmptyState
          picture={BadgeCheck}
          title={t('selling.moderation.none.title')}
          message={t('selling.moderation.none.message')}
        />
      }
    />
  );
}
