import { router } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { unitsIn } from '@/domain/cart';
import { dotted } from '@/domain/text';
import { t } from '@/i18n';
import { formatDayOf } from '@/store/clock';
import type { Order, OrderStatus, Refund } from '@/types/shop';
import { LinePhoto } from '../shop/Bill';
import { PricedRow } from '../shop/PricedRow';
import { Avatar } from '../ui/Avatar';
import { Tag } from '../ui/Tag';
import type { Tint } from '../ui/tints';

const STATUS_TINTS: Record<OrderStatus, Tint> = {
  pending: 'warning',
  paid: 'accent',
  failed: 'danger',
  shipped: 'accent',
  cancelled: 'neutral',
};

export function OrderRow({ order, forStaff }: { order: Order; forStaff?: boolean }): ReactNode {
  const { number, lines, address, status } = order;
  const summary = dotted(
    formatDayOf(order.created_at, 'shortWithYear'),
    t('orders.items', { count: unitsIn(lines) }),
  );
  return (
    <PricedRow
      leading={<LinePhoto line={lines[0]} />}
      title={t('orders.numbered', { number })}
      caption={
        forStaff && address ? `${dotted(address.recipient, address.parish)}\n${summary}` : summary
      }
      amount={order.total_jmd}
      tag={<Tag label={t(`orders.statuses.${status}`)} tint={STATUS_TINTS[status]} />}
      onPress={() => router.push(`/order/${order.id}`)}
    />
  );
}

/** `listed` is away from its order, so it says what was paid for and leads there. */
export function RefundRow({ refund, listed }: { refund: Refund; listed?: boolean }): ReactNode {
  const { order_id: orderId, refund_reason: reason } = refund;
  const done = refund.state === 'refunded';
  return (
    <PricedRow
      leading={<Avatar icon={Undo2} size={38} />}
      title={listed ? refund.description : t('orders.refund.title')}
      caption={dotted(
        reason && t(`orders.refund.reasons.${reason}`),
        listed && formatDayOf(refund.created_at, 'shortWithYear'),
        !orderId && refund.processor_ref,
      )}
      amount={refund.amount_jmd}
      tag={
        <Tag
          label={t(done ? 'orders.refund.done' : 'orders.refund.due')}
          tint={done ? 'neutral' : 'warning'}
        />
      }
      onPress={listed && orderId ? () => router.push(`/order/${orderId}`) : undefined}
    />
  );
}
