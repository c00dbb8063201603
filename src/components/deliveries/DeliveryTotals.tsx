import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import type { DeliveryCount } from '@/types/deliveries';
import { Notice } from '../ui/Notice';
import { GroupLabel } from '../ui/Section';
import { Text } from '../ui/Text';
import { Total } from '../ui/Total';

const TOTALLED = ['delivered', 'sent', 'dropped'] as const;

export function DeliveryTotals({ counts }: { counts: DeliveryCount[] }): ReactNode {
  const remedies = Object.entries(t('deliveries.remedies', { returnObjects: true })).filter(
    ([fault]) => counts.some(({ reason }) => reason === fault),
  );
  return (
    <>
      <GroupLabel label={t('deliveries.lastWeek')} />
      <View className="flex-row gap-2">
        {TOTALLED.map((state) => (
          <Total
            key={state}
            leading={state === 'delivered'}
            label={t(`deliveries.states.${state}`)}
            count={counts.reduce(
              (sum, count) => sum + (count.state === state ? count.total : 0),
              0,
            )}
            unit={t(`deliveries.totals.${state}`)}
          />
        ))}
      </View>
      <Text variant="caption">{t('deliveries.explanation')}</Text>
      {remedies.map(([fault, remedy]) => (
        <Notice key={fault} message={remedy} />
      ))}
    </>
  );
}
