import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditListing } from '@/components/selling/EditListing';
import { WithOwnListing } from '@/components/selling/WithOwnListing';
import { t } from '@/i18n';

export default function EditListingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithOwnListing id={id} screenTitle={t('selling.editTitle')}>
      {(listing, sellerId) => <EditListing key={id} listing={listing} sellerId={sellerId} />}
    </WithOwnListing>
  );
}
