import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { OrderDetail } from '@/components/orders/OrderDetail';
import { WithAccount } from '@/components/shell/WithAccount';
import { WithFetched } from '@/components/shell/WithFetched';
import { BackToShop } from '@/components/shop/BackToShop';
import { useOrder } from '@/hooks/orders/useOrders';
import { t } from '@/i18n';

function FetchedOrder(): ReactNode {
  const { id, placed } = useLocalSearchParams<{ id: string; placed?: string }>();
  return (
    <WithFetched
      query={useOrder(id)}
      screenTitle={t('orders.one')}
      gone={<BackToShop why="orders.gone" />}
    >
      {(order) => <OrderDetail order={order} justPlaced={!!placed} />}
    </WithFetched>
  );
}

export default function OrderRoute(): ReactNode {
  return <WithAccount screenTitle={t('orders.one')}>{() => <FetchedOrder />}</WithAccount>;
}
