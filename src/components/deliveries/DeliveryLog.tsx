import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  refreshDeliveries,
  useDeliveries,
  useDeliveryCounts,
  type DeliveryFilter,
} from '@/hooks/deliveries/useDeliveries';
import { t } from '@/i18n';
import { CardSlice } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { MoreToLoad } from '../ui/MoreToLoad';
import { QueryPage } from '../ui/QueryPage';
import { QueryView } from '../ui/QueryView';
import { Segments } from '../ui/Segments';
import { DeliveryRow } from './DeliveryRow';
import { DeliveryTotals } from './DeliveryTotals';

export function DeliveryLog(): ReactNode {
  const [filter, setFilter] = useState<DeliveryFilter>('all');
  const counts = useDeliveryCounts();
  const query = useDeliveries(filter);
  const deliveries = query.data ?? [];

  const filters = (
    <Segments<DeliveryFilter>
      label={t('deliveries.show')}
      options={[
        { value: 'all', label: t('common.all') },
        { value: 'dropped', label: t('deliveries.states.dropped') },
        { value: 'skipped', label: t('deliveries.states.skipped') },
      ]}
      value={filter}
      onChange={setFilter}
    />
  );
  const empty = (
    <QueryView query={query}>
      {() => (
        <EmptyState
          picture={BellRing}
          title={t('deliveries.emptyTitle')}
          message={t('deliveries.emptyMessage')}
        />
      )}
    </QueryView>
  );

  if (!counts.data) return <QueryPage query={{ ...counts, refetch: refreshDeliveries }} />;
  return (
    <List
      tabIndex={0}
      data={deliveries}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === deliveries.length - 1}>
          <DeliveryRow delivery={item} />
        </CardSlice>
      )}
      onEndReached={query.loadMore}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <DeliveryTotals counts={counts.data} />
          {filters}
        </View>
      }
      ListEmptyComponent={empty}
      ListFooterComponent={<MoreToLoad query={query} />}
    />
  );
}
