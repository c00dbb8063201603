import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useListingsOf } from '@/hooks/dresses/useListings';
import { t } from '@/i18n';
import type { TrackedListing } from '@/types/dresses';
import { ListingRow } from '../dresses/ListingRow';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { PagedGrid } from '../ui/PagedGrid';
import { Bone } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { SellerActions } from './SellerActions';
import { RejectionReason, StatusTag, useNextStep } from './StatusParts';

function ListingCard({ listing }: { listing: TrackedListing }): ReactNode {
  const nextStep = useNextStep(listing.status);
  return (
    <Card role="group" aria-label={listing.title}>
      <View className="flex-row px-3.5 pt-3.5">
        <StatusTag status={listing.status} />
      </View>
      <ListingRow listing={listing} onPress={() => router.push(`/dress/${listing.id}`)} />
      <View className="gap-3 px-3.5 pb-3.5">
        <RejectionReason listing={listing} />
        <Text variant="caption">{nextStep}</Text>
        <SellerActions listing={listing} />
      </View>
    </Card>
  );
}

export function MyListings({ sellerId }: { sellerId: string }): ReactNode {
  return (
    <PagedGrid
      wideTiles
      query={useListingsOf(sellerId)}
      renderTile={(listing) => <ListingCard listing={listing} />}
      tileSkeleton={<Bone className="h-48 rounded-2xl" />}
      empty={
        <EmptyState
          picture="dress"
          title={t('selling.none.title')}
          message={t('selling.none.message')}
        >
          <Button label={t('selling.title')} onPress={() => router.push('/sell')} />
        </EmptyState>
      }
    />
  );
}
