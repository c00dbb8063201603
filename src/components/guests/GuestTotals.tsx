import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { countGuests } from '@/domain/guests';
import { t } from '@/i18n';
import type { Guest } from '@/types/plan';
import { Total } from '../ui/Total';

export const GuestTotals = memo(function GuestTotals({ guests }: { guests: Guest[] }): ReactNode {
  const { people, invited, declined } = countGuests(guests);
  return (
    <View className="flex-row gap-2">
      <Total
        leading
        label={t('guests.statuses.attending')}
        count={people}
        unit={t('guests.people', { count: people })}
      />
      <Total
        label={t('guests.waiting')}
        count={invited}
        unit={t('guests.invitations', { count: invited })}
      />
      <Total
        label={t('guests.statuses.declined')}
        count={declined}
        unit={t('guests.invitations', { count: declined })}
      />
    </View>
  );
});
