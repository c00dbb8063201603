import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DressGone } from '@/components/dresses/DressDetail';
import { ListingReview } from '@/components/moderation/ListingReview';
import { WithFetched } from '@/components/shell/WithFetched';
import { useListingToReview } from '@/hooks/dresses/useListings';
import { t } from '@/i18n';

export default function ListingReviewRoute(): ReactNode {
  const query = useListingToReview(useLocalSearchParams<{ id: string }>().id);
  return (
    <WithFetched query={query} screenTitle={t('selling.moderation.one')} gone={<DressGone />}>
      {(listing) => <ListingReview key={listing.id} latest={listing} />}
    </WithFetched>
  );
}
