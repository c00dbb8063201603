import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DealCard } from '@/components/deals/DealCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedGrid } from '@/components/ui/PagedGrid';
import { Screen } from '@/components/ui/Screen';
import { Bone } from '@/components/ui/Skeleton';
import { useDeals } from '@/hooks/deals/useDeals';
import { t } from '@/i18n';

export default function DealsRoute(): ReactNode {
  const deals = useDeals();
  return (
    <Screen title={t('deals.title')}>
      <PagedGrid
        wideTiles
        query={deals}
        renderTile={(deal) => <DealCard deal={deal} />}
        tileSkeleton={<Bone className="h-56 rounded-2xl" />}
        empty={
          <EmptyState
            picture="cake"
            title={t('deals.none.title')}
            message={t('deals.none.message')}
          >
            <Button label={t('deals.none.action')} onPress={() => router.dismissTo('/vendors')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
