import type { ReactNode } from 'react';
import { DressTile, DressTileBones, NoDresses } from '@/components/dresses/DressTile';
import { PagedGrid } from '@/components/ui/PagedGrid';
import { Screen } from '@/components/ui/Screen';
import { useLiveListings } from '@/hooks/dresses/useListings';
import { t } from '@/i18n';

export default function DressesRoute(): ReactNode {
  const listings = useLiveListings();
  return (
    <Screen title={t('dresses.title')}>
      <PagedGrid
        query={listings}
        renderTile={(listing) => <DressTile listing={listing} />}
        tileSkeleton={<DressTileBones />}
        empty={<NoDresses />}
      />
    </Screen>
  );
}
