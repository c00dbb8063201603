import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { countGuests } from '@/domain/guests';
import { t } from '@/i18n';
import type { Guest } from '@/types/plan';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

function Total({
  label,
  count,
  unit,
  leading,
}: {
  label: string;
  count: number;
  unit: string;
  leading?: boolean;
}): ReactNode {
  const quiet = leading ? 'on-tile-muted' : 'muted';
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${count} ${unit}`}
      className={twJoin('grow basis-20 px-3 py-2.5', leading && 'basis-24 border-tile bg-tile')}
    >
      <Text variant="label" tone={quiet} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <Text variant="figure" tone={leading ? 'gold' : 'ink'} maxFontSizeMultiplier={1.2}>
        {count}
      </Text>
      <Text variant="caption" tone={quiet} maxFontSizeMultiplier={1.2}>
        {unit}
      </Text>
    </Card>
  );
}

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
