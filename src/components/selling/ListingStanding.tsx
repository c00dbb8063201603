import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { t } from '@/i18n';
import { offerNotifications } from '@/store/attention';
import type { Listing } from '@/types/dresses';
import { ListingRow } from '../dresses/ListingRow';
import { Button, TextButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Page, Screen, StickyBar } from '../ui/Screen';
import { leaveForMyListings, SellerActions } from './SellerActions';
import { RejectionReason, StatusTag, useNextStep } from './StatusParts';

/** Where paying leads: how a listing stands and what comes next. */
export function ListingStanding({ listing }: { listing: Listing }): ReactNode {
  const { id, status } = listing;
  const nextStep = useNextStep(status);
  useEffect(() => {
    if (status === 'pendingReview') offerNotifications();
  }, [status]);

  return (
    <Screen title={t('selling.listingTitle')}>
      <Page>
        <EmptyState
          picture="dress"
          title={t(`selling.statuses.${status}.title`)}
          message={nextStep}
        />
        <RejectionReason listing={listing} />
        <Card>
          <ListingRow
            listing={listing}
            trailing={<StatusTag status={status} />}
            onPress={() => router.push(`/dress/${id}`)}
          />
        </Card>
        {status !== 'pendingReview' && (
          <TextButton
            label={t('selling.mine')}
            onPress={leaveForMyListings}
            className="self-center"
          />
        )}
      </Page>
      <StickyBar>
        {status === 'pendingReview' ? (
          <Button label={t('selling.mine')} onPress={leaveForMyListings} />
        ) : (
          <SellerActions listing={listing} onDeleted={leaveForMyListings} />
        )}
      </StickyBar>
    </Screen>
  );
}
