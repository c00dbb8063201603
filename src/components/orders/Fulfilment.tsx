import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { formatMoney } from '@/domain/money';
import { cancellationForm } from '@/domain/orders';
import { useZodForm } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { attempt, confirm } from '@/store/feedback';
import { cancelOrder, shipOrder } from '@/store/orders';
import type { Order } from '@/types/shop';
import { Button } from '../ui/Button';
import { FormSheet } from '../ui/form/FormSheet';
import { TextField } from '../ui/form/TextFields';
import { StickyBar } from '../ui/Screen';
import { Text } from '../ui/Text';

function CancelSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const form = useZodForm(cancellationForm, { reason: '' }, async ({ reason }) => {
    await cancelOrder(order.id, reason);
    onClose();
  });
  return (
    <FormSheet
      form={form}
      title={t('orders.cancel.title', { number: order.number })}
      submitLabel={t('orders.cancel.confirm', { amount: formatMoney(order.total_jmd) })}
      submitLook="danger"
      onClose={onClose}
    >
      <Text tone="muted">{t('orders.cancel.message')}</Text>
      <TextField
        control={form.control}
        name="reason"
        label={t('orders.cancel.reason')}
        hint={t('orders.cancel.reasonHint')}
        multiline
        optional
      />
    </FormSheet>
  );
}

/** What staff can do with a paid order. */
export function Fulfilment({ order }: { order: Order }): ReactNode {
  const [cancelling, setCancelling] = useState(false);
  const shipping = useMutation({ mutationFn: () => shipOrder(order.id) });
  async function ship(): Promise<void> {
    const sure = await confirm({
      title: t('orders.ship.title', { number: order.number }),
      message: t('orders.ship.message'),
      confirmLabel: t('orders.ship.confirm'),
      cancelLabel: t('common.notNow'),
    });
    if (sure) await shipping.mutateAsync();
  }
  return (
    <>
      {order.status === 'paid' && (
        <StickyBar className="flex-row gap-3">
          <Button
            look="secondary"
            label={t('orders.cancel.action')}
            onPress={() => setCancelling(true)}
            className="flex-1 px-3"
          />
          <Button
            label={t('orders.ship.action')}
            busy={shipping.isPending}
            onPress={() => attempt(ship())}
            className="flex-1 px-3"
          />
        </StickyBar>
      )}
      {cancelling && <CancelSheet order={order} onClose={() => setCancelling(false)} />}
    </>
  );
}
