import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { PRICE_CEILINGS, SIZES } from '@/domain/dressSearch';
import { formatMoney } from '@/domain/money';
import { EVERY_DRESS, useLiveListings } from '@/hooks/dresses/useListings';
import { t } from '@/i18n';
import type { DressSearch } from '@/types/dresses';
import { Button } from '../ui/Button';
import { ChipRow } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { FilterChip } from '../ui/FilterChip';
import { PagedGrid } from '../ui/PagedGrid';
import { SearchField } from '../ui/SearchField';
import { Toolbar } from '../ui/Toolbar';
import { PARISH_OPTIONS } from '../wedding/labels';
import { DressTile, DressTileBones, NoDresses } from './DressTile';

interface FiltersProps {
  search: DressSearch;
  onChange: (edits: Partial<DressSearch>) => void;
}

function DressFilters({ search, onChange }: FiltersProps): ReactNode {
  return (
    <Toolbar className="max-w-wide gap-1.5">
      <SearchField
        label={t('dresses.search.label')}
        placeholder={t('dresses.search.hint')}
        value={search.typed}
        onChange={(typed) => onChange({ typed })}
      />
      <ChipRow>
        <FilterChip
          label={t('dresses.fields.size')}
          options={SIZES.map((size) => ({ value: size, label: t('dresses.sized', { size }) }))}
          value={search.size}
          onChange={(size) => onChange({ size })}
        />
        <FilterChip
          label={t('dresses.fields.price')}
          options={PRICE_CEILINGS.map((value) => ({
            value,
            label: t('dresses.search.upTo', { amount: formatMoney(value) }),
          }))}
          value={search.maxPrice}
          onChange={(maxPrice) => onChange({ maxPrice })}
        />
        <FilterChip<string>
          label={t('dresses.fields.parish')}
          options={PARISH_OPTIONS}
          value={search.parish}
          onChange={(parish) => onChange({ parish })}
        />
      </ChipRow>
    </Toolbar>
  );
}

export function Marketplace(): ReactNode {
  const [search, setSearch] = useState(EVERY_DRESS);
  const listings = useLiveListings(search);
  const noMatch = (
    <EmptyState
      picture={SearchX}
      title={t('dresses.search.noneTitle')}
      message={t('dresses.search.noneMessage')}
    >
      <Button label={t('dresses.search.showAll')} onPress={() => setSearch(EVERY_DRESS)} />
    </EmptyState>
  );
  return (
    <>
      <DressFilters search={search} onChange={(edits) => setSearch({ ...search, ...edits })} />
      <PagedGrid
        query={listings}
        question={search}
        renderTile={(listing) => <DressTile listing={listing} />}
        tileSkeleton={<DressTileBones />}
        empty={listings.isNarrowed ? noMatch : <NoDresses />}
      />
    </>
  );
}
