import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDeals } from '@/hooks/deals/useDeals';
import { t } from '@/i18n';
import { TextButton } from '../ui/Button';
import { DealOffer } from './DealParts';

export function VendorDeals({ vendorId }: { vendorId: string }): ReactNode {
  const { data: deals, hasMore, loadMore } = useDeals(vendorId);
  return (
    <>
      {deals?.map((deal) => (
        <View key={deal.id} className="rounded-card bg-warning-soft">
          <DealOffer deal={deal} />
        </View>
      ))}
      {hasMore && <TextButton label={t('deals.more')} onPress={loadMore} className="self-center" />}
    </>
  );
}
