import type { ReactNode } from 'react';
import { MyOrders } from '@/components/orders/MyOrders';
import { WithAccount } from '@/components/shell/WithAccount';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

export default function OrdersRoute(): ReactNode {
  return (
    <Screen title={t('orders.title')}>
      <WithAccount>{(id) => <MyOrders userId={id} />}</WithAccount>
    </Screen>
  );
}
