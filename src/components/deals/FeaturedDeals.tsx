import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDeals } from '@/hooks/deals/useDeals';
import { t } from '@/i18n';
import type { Deal } from '@/types/content';
import { Card } from '../ui/Card';
import { Shelf } from '../ui/Shelf';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { DealEnd, DealPhoto, ExclusiveBadge } from './DealParts';

function DealTile({ deal }: { deal: Deal }): ReactNode {
  return (
    <Tap onPress={() => router.push(`/vendor/${deal.vendor_id}`)} className="grow">
      <Card className="grow">
        <DealPhoto deal={deal} className="h-32" />
        <View className="grow gap-0.5 px-3.5 py-3">
          <Text variant="strong" numberOfLines={2}>
            {deal.title}
          </Text>
          <Text variant="caption" numberOfLines={1} className="mb-auto">
            {deal.vendor_name}
          </Text>
          <DealEnd deal={deal} />
        </View>
        <View className="absolute left-2.5 top-2.5">{deal.exclusive && <ExclusiveBadge />}</View>
      </Card>
    </Tap>
  );
}

/** Those ending soonest. */
export function FeaturedDeals(): ReactNode {
  const { data: deals } = useDeals();
  return (
    <Shelf
      title={t('deals.featured')}
      href="/deals"
      items={deals}
      tileWidth={230}
      renderTile={(deal) => <DealTile deal={deal} />}
    />
  );
}
