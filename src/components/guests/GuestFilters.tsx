import type { ReactNode } from 'react';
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
  onChange: (filter: GuestFilter) => void;
}

export function GuestFilters({ wedding, filter, onChange }: Props): ReactNode {
  const change = (part: Partial<GuestFilter>): void => onChange({ ...filter, ...part });
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-1.5">
        <View className="flex-1">
          <SearchField
            label={t('guests.search')}
            value={filter.search}
            onChange={(search) => change({ search })}
          />
        </View>
        <GuestListActions wedding={wedding} />
      </View>
      <ChipRow>
        <Chip
          label={t('common.all')}
          selected={!filter.status && !filter.side}
          onPress={() => change({ status: null, side: null })}
        />
        {GUEST_STATUSES.map((status) => (
          <Chip
            key={status}
            label={t(`guests.statuses.${status}`)}
            selected={filter.status === status}
            onPress={() => change({ status: filter.status === status ? null : status })}
          />
        ))}
        <View className="mx-1 h-6 w-px bg-outline" />
        {GUEST_SIDES.map((side) => (
          <Chip
            key={side}
            label={sideLabel(side, wedding)}
            selected={filter.side === side}
            onPress={() => change({ side: filter.side === side ? null : side })}
          />
        ))}
      </ChipRow>
    </View>
  );
}
