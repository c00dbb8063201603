import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { WeddingTile } from '@/components/realWeddings/WeddingTile';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedGrid } from '@/components/ui/PagedGrid';
import { Screen } from '@/components/ui/Screen';
import { Bone } from '@/components/ui/Skeleton';
import { useRealWeddings } from '@/hooks/realWeddings/useRealWeddings';
import { t } from '@/i18n';

export default function RealWeddingsRoute(): ReactNode {
  const weddings = useRealWeddings(useLocalSearchParams<{ vendor?: string }>().vendor);
  return (
    <Screen title={t('realWeddings.title')}>
      <PagedGrid
        wideTiles
        query={weddings}
        renderTile={(wedding) => <WeddingTile wedding={wedding} />}
        tileSkeleton={<Bone className="aspect-[16/10] w-full rounded-[20px]" />}
        empty={
          <EmptyState
            picture="beach"
            title={t('realWeddings.none.title')}
            message={t('realWeddings.none.message')}
          >
            <Button
              label={t('realWeddings.none.action')}
              onPress={() => router.dismissTo('/vendors')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
