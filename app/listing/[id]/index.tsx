import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ListingStanding } from '@/components/selling/ListingStanding';
import { WithOwnListing } from '@/components/selling/WithOwnListing';
import { t } from '@/i18n';

export default function ListingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithOwnListing id={id} screenTitle={t('selling.listingTitle')}>
      {(listing) => <ListingStanding listing={listing} />}
    </WithOwnListing>
  );
}
