import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatMoney } from '@/domain/money';
import { dotted } from '@/domain/text';
import { t } from '@/i18n';
import { formatDayOf } from '@/store/clock';
import type { Listing } from '@/types/dresses';
import { Gallery } from '../gallery/Gallery';
import { GalleryScreen } from '../gallery/GalleryScreen';
import { Avatar } from '../ui/Avatar';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

interface Props {
  listing: Listing;
  actions: ReactNode;
  tools?: ReactNode;
  notice?: ReactNode;
  lastRow?: ReactNode;
}

/** A whole listing, drawn alike for its buyer, its seller and its reviewer. */
export function ListingScreen({ listing, notice, lastRow, ...controls }: Props): ReactNode {
  const seller = listing.seller_name ?? t('dresses.unnamedSeller');
  return (
    <GalleryScreen
      gallery={
        <Gallery
          title={listing.title}
          bucket="dresses"
          paths={listing.photo_urls}
          fallback="dress"
        />
      }
      aspectRatio={0.8}
      label={dotted(listing.designer, listing.parish)}
      title={listing.title}
      figures={
        <>
          <Text variant="figure">{formatMoney(listing.price_jmd)}</Text>
          <View className="shrink flex-row flex-wrap gap-1.5">
            <Tag label={t('dresses.sized', { size: listing.size })} />
            <Tag tint="accent" label={t(`dresses.conditions.${listing.condition}`)} />
          </View>
        </>
      }
      {...controls}
    >
      {notice}
      {!!listing.description && (
        <Text tone="muted" selectable>
          {listing.description}
        </Text>
      )}
      <RowGroup>
        <Row
          leading={<Avatar name={seller} tint="accent" size={38} />}
          title={seller}
          caption={t('dresses.listedOn', { day: formatDayOf(listing.created_at, 'shortWithYear') })}
        />
        {lastRow}
      </RowGroup>
    </GalleryScreen>
  );
}
