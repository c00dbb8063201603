import type { ReactNode } from 'react';
import { useOrdersOf } from '@/hooks/orders/useOrders';
import { BackToShop } from '../shop/BackToShop';
import { PagedRows } from '../ui/PagedRows';
import { OrderRow } from './OrderRows';

export function MyOrders({ userId }: { userId: string }): ReactNode {
  return (
    <PagedRows
      query={useOrdersOf(userId)}
      renderRow={(order) => <OrderRow order={order} />}
      empty={<BackToShop why="orders.none" />}
    />
  );
}
