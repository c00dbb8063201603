import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GUEST_SIDES, GUEST_STATUSES } from '@/domain/guests';
import type { GuestFilter } from '@/hooks/guests/useGuestFilter';
import { t } from '@/i18n';
import type { Wedding } from '@/types/plan';
import { GuestListActions } from '../lists/GuestListActions';
import { Chip, ChipRow } from '../ui/Chip';
import { SearchField } from '../ui/SearchField';
import { sideLabel } from './labels';

interface Props {
  wedding: Wedding;
  filter: GuestFilter;
  onChange: (part: Partial<GuestFilter>) => void;
}

/** Memoised, so that typing in the search field redraws no chip. */
const Chips = memo(function Chips({
  wedding,
  onChange,
  ...chosen
}: Omit<Props, 'filter'> & Omit<GuestFilter, 'search'>): ReactNode {
  return (
    <ChipRow>
      <Chip
        label={t('common.all')}
        selected={!chosen.status && !chosen.side}
        onPress={() => onChange({ status: null, side: null })}
      />
      {GUEST_STATUSES.map((status) => (
        <Chip
          key={status}
          label={t(`guests.statuses.${status}`)}
          selected={chosen.status === status}
          onPress={() => onChange({ status: chosen.status === status ? null : status })}
        />
      ))}
      <View className="mx-1 h-6 w-px bg-outline" />
      {GUEST_SIDES.map((side) => (
        <Chip
          key={side}
          label={sideLabel(side, wedding)}
          selected={chosen.side === side}
          onPress={() => onChange({ side: chosen.side === side ? null : side })}
        />
      ))}
    </ChipRow>
  );
});

export const GuestFilters = memo(function GuestFilters({
  wedding,
  filter,
  onChange,
}: Props): ReactNode {
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-1.5">
        <View className="flex-1">
          <SearchField
            label={t('guests.search')}
            value={filter.search}
            onChange={(search) => onChange({ search })}
          />
        </View>
        <GuestListActions wedding={wedding} />
      </View>
      <Chips wedding={wedding} status={filter.status} side={filter.side} onChange={onChange} />
    </View>
  );
});
