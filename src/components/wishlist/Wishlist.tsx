import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatMoney } from '@/domain/money';
import { dotted } from '@/domain/text';
import { useProfile } from '@/hooks/usePlanRows';
import { useWishlist } from '@/hooks/wishlist/useWishlist';
import { t } from '@/i18n';
import { useDevice } from '@/store/device';
import type { WishlistItem } from '@/types/plan';
import { FirstPull } from '../shell/FirstPull';
import { Button } from '../ui/Button';
import { CardSlice, type Edges } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { Page } from '../ui/Screen';
import { GroupLabel } from '../ui/Section';
import { Tag } from '../ui/Tag';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { BookedTag } from '../vendors/BookedTag';
import { VENDOR_CATEGORIES } from '../vendors/labels';
import { Rating } from '../vendors/Rating';
import { VendorPhoto } from '../vendors/VendorPhoto';
import { SaveButton } from './SaveButton';

function byCategory(wishes: WishlistItem[]): (WishlistItem & Edges)[] {
  return VENDOR_CATEGORIES.flatMap((category) =>
    wishes
      .filter(({ vendor }) => vendor.category === category)
      .map((wish, index, group) => ({
        ...wish,
        first: index === 0,
        last: index === group.length - 1,
      })),
  );
}

function WishRow({ wish: { vendor, listed } }: { wish: WishlistItem }): ReactNode {
  const price = vendor.price_min_jmd;
  return (
    <View className="flex-row items-center pr-1.5">
      <Tap
        onPress={() => router.push(`/vendor/${vendor.id}`)}
        className="flex-1 flex-row items-center gap-3 p-2.5"
      >
        <VendorPhoto vendor={vendor} className="h-[72px] w-[72px] rounded-xl" />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{vendor.name}</Text>
          <Text variant="caption">
            {dotted(
              vendor.parish,
              listed && price !== null && t('vendors.price.from', { amount: formatMoney(price) }),
            )}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {listed ? (
              <Rating vendor={vendor} />
            ) : (
              <Tag tint="warning" label={t('vendors.unlisted')} />
            )}
            <BookedTag vendorId={vendor.id} />
          </View>
        </View>
      </Tap>
      <SaveButton vendor={vendor} />
    </View>
  );
}

export function Wishlist(): ReactNode {
  const wishes = useWishlist();
  const rows = useMemo(() => byCategory(wishes), [wishes]);
  const signedIn = useDevice((device) => device.identity !== null);
  const profile = useProfile();

  if (signedIn && !profile) return <FirstPull />;
  if (rows.length === 0)
    return (
      <Page>
        <EmptyState
          picture="bouquet"
          title={t('wishlist.none.title')}
          message={t('wishlist.none.message')}
        >
          <Button label={t('vendors.browse')} onPress={() => router.navigate('/vendors')} />
        </EmptyState>
      </Page>
    );
  return (
    <List
      data={rows}
      keyExtractor={(wish) => wish.id}
      renderItem={({ item }) => (
        <View className={item.last ? 'gap-2 pb-3' : 'gap-2'}>
          {item.first && <GroupLabel label={t(`vendors.categories.${item.vendor.category}`)} />}
          <CardSlice first={item.first} last={item.last}>
            <WishRow wish={item} />
          </CardSlice>
        </View>
      )}
    />
  );
}
