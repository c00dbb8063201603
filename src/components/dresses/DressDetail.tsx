import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { t } from '@/i18n';
import { messageSeller } from '@/store/chat/openThread';
import { useDevice } from '@/store/device';
import { gate } from '@/store/gate';
import type { Listing } from '@/types/dresses';
import { ReportSheet } from '../safety/ReportSheet';
import { leaveForMyListings, SellerActions } from '../selling/SellerActions';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { ListingScreen } from './ListingScreen';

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
  if (isMine || listing.status !== 'live')
    return (
      <ListingScreen
        listing={listing}
        notice={
          <Notice
            tint={listing.status === 'live' ? 'accent' : 'warning'}
            message={t(`dresses.statuses.${listing.status}`)}
          />
        }
        actions={isMine && <SellerActions listing={listing} onDeleted={leaveForMyListings} />}
      />
    );
  return (
    <ListingScreen
      listing={listing}
      tools={<ReportButton listingId={listing.id} />}
      actions={
        <Button
          icon={MessageCircle}
          label={t('dresses.messageSeller')}
          onPress={() => messageSeller(listing.id)}
          className="flex-1"
        />
      }
      lastRow={
        <Row
          icon={ShieldCheck}
          title={t('dresses.advice.title')}
          caption={t('dresses.advice.caption')}
        />
      }
    />
  );
}

export function DressGone(): ReactNode {
  return (
    <EmptyState picture="dress" title={t('dresses.gone.title')} message={t('dresses.gone.message')}>
      <Button label={t('dresses.gone.action')} onPress={() => router.dismissTo('/dresses')} />
    </EmptyState>
  );
}
