import type { ReactNode } from 'react';
import { StaffOrders } from '@/components/orders/StaffOrders';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

export default function StaffOrdersRoute(): ReactNode {
  return (
    <Screen title={t('orders.staffTitle')}>
      <StaffOrders />
    </Screen>
  );
}
