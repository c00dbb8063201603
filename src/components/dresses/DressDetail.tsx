import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatDay } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import { dotted } from '@/domain/text';
import { t } from '@/i18n';
import { messageSeller } from '@/store/chat/openThread';
import { useDevice } from '@/store/device';
import { gate } from '@/store/gate';
import type { Listing } from '@/types/catalogue';
import { Gallery } from '../gallery/Gallery';
import { GalleryScreen } from '../gallery/GalleryScreen';
import { ReportSheet } from '../safety/ReportSheet';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

function ReportButton({ listingId }: { listingId: string }): ReactNode {
  const [reporting, setReporting] = useState(false);
  return (
    <>
      <IconButton
        look="surface"
        icon={Flag}
        label={t('safety.report.title.listing')}
        onPress={() => gate('account', () => setReporting(true))}
      />
      {reporting && (
        <ReportSheet kind="listing" targetId={listingId} onClose={() => setReporting(false)} />
      )}
    </>
  );
}

export function DressDetail({ listing }: { listing: Listing }): ReactNode {
  const isMine = useDevice((device) => device.identity?.id === listing.seller_id);
  const forSale = listing.status === 'live' && !isMine;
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
      tools={forSale && <ReportButton listingId={listing.id} />}
      actions={
        forSale && (
          <Button
            icon={MessageCircle}
            label={t('dresses.messageSeller')}
            onPress={() => messageSeller(listing.id)}
            className="flex-1"
          />
        )
      }
    >
      {!forSale && (
        <Notice
          tint={listing.status === 'live' ? 'accent' : 'warning'}
          message={t(`dresses.statuses.${listing.status}`)}
        />
      )}
      {!!listing.description && (
        <Text tone="muted" selectable>
          {listing.description}
        </Text>
      )}
      <RowGroup>
        <Row
          leading={<Avatar name={seller} tint="accent" size={38} />}
          title={seller}
          caption={t('dresses.listedOn', { day: formatDay(listing.created_at, 'shortWithYear') })}
        />
        {forSale && (
          <Row
            icon={ShieldCheck}
            title={t('dresses.advice.title')}
            caption={t('dresses.advice.caption')}
          />
        )}
      </RowGroup>
    </GalleryScreen>
  );
}

export function DressGone(): ReactNode {
  return (
    <EmptyState picture="dress" title={t('dresses.gone.title')} message={t('dresses.gone.message')}>
      <Button label={t('dresses.gone.action')} onPress={() => router.dismissTo('/dresses')} />
    </EmptyState>
  );
}
