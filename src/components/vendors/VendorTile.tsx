import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { shortPrice } from '@/domain/vendorSearch';
import { t } from '@/i18n';
import type { FoundVendor } from '@/types/directory';
import { Card } from '../ui/Card';
import { Bone } from '../ui/Skeleton';
import { Tag } from '../ui/Tag';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { SaveButton } from '../wishlist/SaveButton';
import { BookedTag } from './BookedTag';
import { categoryAndParish } from './labels';
import { Rating } from './Rating';
import { VendorPhoto } from './VendorPhoto';

/** Memoised, so that typing in the search field redraws no tile. */
export const VendorTile = memo(function VendorTile({ vendor }: { vendor: FoundVendor }): ReactNode {
  return (
    <Card className="grow">
      <Tap onPress={() => router.push(`/vendor/${vendor.id}`)} className="grow">
        <VendorPhoto vendor={vendor} className="aspect-[5/4] w-full" />
        <View className="grow px-3 py-2.5">
          <Text variant="strong" numberOfLines={2}>
            {vendor.name}
          </Text>
          <Text variant="caption" className="grow">
            {categoryAndParish(vendor)}
          </Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 pt-0.5">
            {vendor.review_count > 0 ? (
              <Rating vendor={vendor} />
            ) : (
              <Text variant="caption">{t('vendors.search.unrated')}</Text>
            )}
            {vendor.price_min_jmd !== null && (
              <Text variant="caption">
                {t('vendors.price.starting')}{' '}
                <Text variant="mono" tone="muted" className="text-[13px] leading-[18px]">
                  {shortPrice(vendor.price_min_jmd)}
                </Text>
              </Text>
            )}
          </View>
        </View>
        <View className="absolute left-2.5 top-2.5 items-start gap-1">
          {vendor.has_deal && <Tag tint="warning" label={t('vendors.search.deal')} />}
          <BookedTag vendorId={vendor.id} />
        </View>
      </Tap>
      <View className="absolute right-1.5 top-1.5">
        <SaveButton vendor={vendor} />
      </View>
    </Card>
  );
});

export function VendorTileBones(): ReactNode {
  return (
    <Card className="gap-2.5 pb-4">
      <Bone className="aspect-[5/4] w-full rounded-none" />
      <Bone className="mx-3 h-3.5 w-2/3" />
      <Bone className="mx-3 h-3 w-1/2" />
      <Bone className="mx-3 h-3 w-3/4" />
    </Card>
  );
}
