import { router } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { unitsIn } from '@/domain/cart';
import { formatMoney } from '@/domain/money';
import { dotted } from '@/domain/text';
import { t } from '@/i18n';
import { formatDayOf } from '@/store/clock';
import type { Order, OrderStatus, Refund } from '@/types/shop';
import { LinePhoto } from '../shop/Bill';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import type { Tint } from '../ui/tints';

const STATUS_TINTS: Record<OrderStatus, Tint> = {
  pending: 'warning',
  paid: 'accent',
  failed: 'danger',
  shipped: 'accent',
  cancelled: 'neutral',
};

function Standing({
  amount,
  label,
  tint,
}: {
  amount: number;
  label: string;
  tint: Tint;
}): ReactNode {
  return (
    <View className="items-end gap-1">
      <Text variant="mono">{formatMoney(amount)}</Text>
      <Tag label={label} tint={tint} />
    </View>
  );
}

export function OrderRow({ order, forStaff }: { order: Order; forStaff?: boolean }): ReactNode {
  const { number, lines, address, status } = order;
  const summary = dotted(
    formatDayOf(order.created_at, 'shortWithYear'),
    t('orders.items', { count: unitsIn(lines) }),
  );
  return (
    <Row
      leading={<LinePhoto line={lines[0]} />}
      title={t('orders.numbered', { number })}
      caption={
        forStaff && address ? `${dotted(address.recipient, address.parish)}\n${summary}` : summary
      }
      trailing={
        <Standing
          amount={order.total_jmd}
          label={t(`orders.statuses.${status}`)}
          tint={STATUS_TINTS[status]}
        />
      }
      onPress={() => router.push(`/order/${order.id}`)}
    />
  );
}

/** `listed` is away from its order, so it says what was paid for and leads there. */
export function RefundRow({ refund, listed }: { refund: Refund; listed?: boolean }): ReactNode {
  const { order_id: orderId, refund_reason: reason } = refund;
  const done = refund.state === 'refunded';
  return (
    <Row
      icon={Undo2}
      title={listed ? refund.description : t('orders.refund.title')}
      caption={dotted(
        reason && t(`orders.refund.reasons.${reason}`),
        listed && formatDayOf(refund.created_at, 'shortWithYear'),
        !orderId && refund.processor_ref,
      )}
      trailing={
        <Standing
          amount={refund.amount_jmd}
          label={t(done ? 'orders.refund.done' : 'orders.refund.due')}
          tint={done ? 'neutral' : 'warning'}
        />
      }
      onPress={listed && orderId ? () => router.push(`/order/${orderId}`) : undefined}
    />
  );
}
