import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useVendorSearch } from '@/hooks/vendors/useVendors';
import { t } from '@/i18n';
import { messageAssistant } from '@/store/chat/openThread';
import type { VendorCategory } from '@/types/catalogue';
import type { VendorSearch } from '@/types/directory';
import { CompareBar, RoomForCompareBar } from '../compare/CompareBar';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { PagedGrid } from '../ui/PagedGrid';
import { VendorFilters } from './VendorFilters';
import { VendorTile, VendorTileBones } from './VendorTile';

const EVERYONE: VendorSearch = { typed: '' };

function NoVendors({
  narrowed,
  onShowAll,
}: {
  narrowed: boolean;
  onShowAll: () => void;
}): ReactNode {
  const ask = (
    <Button
      look={narrowed ? 'secondary' : 'primary'}
      label={t('vendors.gone.action')}
      onPress={() => messageAssistant()}
    />
  );
  return narrowed ? (
    <EmptyState
      picture={SearchX}
      title={t('vendors.picker.none')}
      message={t('vendors.search.widen')}
    >
      <Button label={t('vendors.search.showAll')} onPress={onShowAll} />
      {ask}
    </EmptyState>
  ) : (
    <EmptyState
      picture="house"
      title={t('vendors.search.none.title')}
      message={t('vendors.search.none.message')}
    >
      {ask}
    </EmptyState>
  );
}

/** A link to a category starts a new search, and is spent as soon as that search is changed. */
export function Directory({ linked }: { linked?: VendorCategory }): ReactNode {
  const [search, setSearch] = useState(EVERYONE);
  const [followed, setFollowed] = useState<VendorCategory>();
  if (linked !== followed) {
    setFollowed(linked);
    if (linked) setSearch({ ...EVERYONE, category: linked });
  }
  const results = useVendorSearch(search);

  function change(next: VendorSearch): void {
    setSearch(next);
    if (linked) router.setParams({ category: undefined });
  }

  return (
    <>
      <VendorFilters
        search={search}
        total={results.data && (results.data[0]?.total ?? 0)}
        onChange={(edits) => change({ ...search, ...edits })}
      />
      <View className="flex-1 overflow-hidden">
        <PagedGrid
          query={results}
          question={search}
          renderTile={(vendor) => <VendorTile vendor={vendor} />}
          tileSkeleton={<VendorTileBones />}
          footer={<RoomForCompareBar />}
          empty={
            <>
              <NoVendors narrowed={!results.isWholeDirectory} onShowAll={() => change(EVERYONE)} />
              <RoomForCompareBar />
            </>
          }
        />
      </View>
      <CompareBar />
    </>
  );
}
