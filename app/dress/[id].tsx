import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DressDetail, DressGone } from '@/components/dresses/DressDetail';
import { WithFetched } from '@/components/shell/WithFetched';
import { useListing } from '@/hooks/dresses/useListings';
import { t } from '@/i18n';

export default function DressRoute(): ReactNode {
  const query = useListing(useLocalSearchParams<{ id: string }>().id);
  return (
    <WithFetched query={query} screenTitle={t('dresses.detailTitle')} gone={<DressGone />}>
      {(listing) => <DressDetail listing={listing} />}
    </WithFetched>
  );
}
