import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatMoney } from '@/domain/money';
import { dotted } from '@/domain/text';
import { t } from '@/i18n';
import type { ListingSummary } from '@/types/dresses';
import { EmptyState } from '../ui/EmptyState';
import { Photo } from '../ui/Photo';
import { Bone } from '../ui/Skeleton';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

export function DressTile({ listing }: { listing: ListingSummary }): ReactNode {
  return (
    <Tap onPress={() => router.push(`/dress/${listing.id}`)} className="justify-start pb-1">
      <Photo
        bucket="dresses"
        path={listing.photo_urls[0]}
        fallback="dress"
        className="mb-1.5 aspect-[4/5] w-full rounded-card"
      />
      <Text variant="strong" numberOfLines={1}>
        {listing.title}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        {dotted(t('dresses.sized', { size: listing.size }), listing.parish)}
      </Text>
      <Text variant="mono">{formatMoney(listing.price_jmd)}</Text>
    </Tap>
  );
}

export function DressTileBones(): ReactNode {
  return (
    <View className="gap-2">
      <Bone className="aspect-[4/5] w-full rounded-2xl" />
      <Bone className="h-3.5 w-3/4" />
      <Bone className="h-3 w-1/2" />
    </View>
  );
}

export function NoDresses(): ReactNode {
  return (
    <EmptyState
      picture="dress"
      title={t('dresses.none.title')}
      message={t('dresses.none.message')}
    />
  );
}
