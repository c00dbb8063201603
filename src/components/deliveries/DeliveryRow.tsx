import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dotted } from '@/domain/text';
import { t } from '@/i18n';
import { formatDayOf, formatTimeOf } from '@/store/clock';
import type { Delivery, DeliveryState } from '@/types/deliveries';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import type { Tint } from '../ui/tints';

const STATE_TINTS: Record<DeliveryState, Tint> = {
  queued: 'warning',
  sending: 'warning',
  sent: 'warning',
  delivered: 'accent',
  skipped: 'neutral',
  dropped: 'danger',
};

function explain({ reason, attempts }: Delivery): string {
  const reasons: Record<string, string> = t('deliveries.reasons', { returnObjects: true });
  const why = reason ? [reasons[reason] ?? t('deliveries.reasons.refused')] : [];
  return [...why, ...(attempts > 1 ? [t('deliveries.triedTwice')] : [])].join(' ');
}

export function DeliveryRow({ delivery }: { delivery: Delivery }): ReactNode {
  const { recipient, kind, platform, state, created_at } = delivery;
  const explanation = explain(delivery);
  return (
    <View accessible className="gap-0.5 px-3.5 py-3">
      <View className="flex-row items-start gap-3">
        <Text variant="strong" className="flex-1">
          {recipient ?? t('deliveries.unnamed')}
        </Text>
        <Tag tint={STATE_TINTS[state]} label={t(`deliveries.states.${state}`)} />
      </View>
      <Text variant="caption">
        {dotted(
          t(`deliveries.kinds.${kind}`),
          t(platform === 'ios' ? 'deliveries.ios' : 'deliveries.android'),
          `${formatDayOf(created_at, 'short')}, ${formatTimeOf(created_at)}`,
        )}
      </Text>
      {!!explanation && (
        <Text variant="caption" tone={state === 'dropped' ? 'danger' : 'ink'}>
          {explanation}
        </Text>
      )}
    </View>
  );
}
