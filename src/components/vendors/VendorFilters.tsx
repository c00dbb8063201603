import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { groupDigits } from '@/domain/money';
import { VENDOR_SORTS } from '@/domain/vendorSearch';
import { t } from '@/i18n';
import type { VendorSearch } from '@/types/directory';
import { Chip, ChipRow } from '../ui/Chip';
import { FilterChip } from '../ui/FilterChip';
import { Icon } from '../ui/Icon';
import { LiveText } from '../ui/LiveText';
import { OptionSheet } from '../ui/OptionSheet';
import { SearchField } from '../ui/SearchField';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { Toolbar } from '../ui/Toolbar';
import { PARISH_OPTIONS } from '../wedding/labels';
import { VENDOR_CATEGORIES } from './labels';

interface Props {
  search: VendorSearch;
  onChange: (edits: Partial<VendorSearch>) => void;
}

function SortButton({ search: { sort = 'best' }, onChange }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const title = t('vendors.search.sortBy');
  const current = t(`vendors.search.sorts.${sort}`);
  return (
    <>
      <Tap
        aria-label={`${title}: ${current}`}
        onPress={() => setOpen(true)}
        className="flex-row items-center gap-1"
      >
        <Icon glyph={ArrowUpDown} tone="accent" size={14} />
        <Text variant="control" tone="accent">
          {current}
        </Text>
      </Tap>
      {open && (
        <OptionSheet
          title={title}
          options={VENDOR_SORTS.map((value) => ({
            value,
            label: t(`vendors.search.sorts.${value}`),
          }))}
          value={sort}
          onChange={(chosen) => onChange({ sort: chosen })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function VendorFilters({
  search,
  onChange,
  total,
}: Props & { total: number | undefined }): ReactNode {
  return (
    <Toolbar className="max-w-wide">
      <View className="pb-1.5">
        <SearchField
          label={t('vendors.picker.search')}
          placeholder={t('vendors.search.hint')}
          value={search.typed}
          onChange={(typed) => onChange({ typed })}
        />
      </View>
      <ChipRow>
        <FilterChip
          label={t('vendors.search.category')}
          options={VENDOR_CATEGORIES.map((value) => ({
            value,
            label: t(`vendors.categories.${value}`),
          }))}
          value={search.category}
          onChange={(category) => onChange({ category })}
        />
        <FilterChip<string>
          label={t('vendors.search.parish')}
          options={PARISH_OPTIONS}
          value={search.parish}
          onChange={(parish) => onChange({ parish })}
        />
        <Chip
          icon={Tag}
          label={t('vendors.search.hasDeal')}
          selected={!!search.withDeal}
          onPress={() => onChange({ withDeal: !search.withDeal })}
        />
      </ChipRow>
      <View className="-my-1.5 flex-row items-center justify-between gap-3">
        <LiveText variant="label" role="status" className="shrink">
          {total === undefined
            ? ''
            : t('vendors.search.found', { count: total, total: groupDigits(total) })}
        </LiveText>
        <SortButton search={search} onChange={onChange} />
      </View>
    </Toolbar>
  );
}
