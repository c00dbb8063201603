import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState, type ReactNode } from 'react';
import { usePlacedOrders, useRefunds } from '@/hooks/orders/useOrders';
import { t } from '@/i18n';
import type { PlacedStatus } from '@/services/orders';
import { EmptyState } from '../ui/EmptyState';
import { PagedRows } from '../ui/PagedRows';
import { Segments } from '../ui/Segments';
import { Toolbar } from '../ui/Toolbar';
import { OrderRow, RefundRow } from './OrderRows';

const PILES = ['paid', 'shipped', 'cancelled', 'refunds'] as const;
type Pile = (typeof PILES)[number];

function EmptyPile({ pile }: { pile: Pile }): ReactNode {
  return (
    <EmptyState
      picture={PackageCheck}
      title={t(`orders.piles.${pile}.emptyTitle`)}
      message={t(`orders.piles.${pile}.emptyMessage`)}
    />
  );
}

function PlacedOrders({ status }: { status: PlacedStatus }): ReactNode {
  return (
    <PagedRows
      query={usePlacedOrders(status)}
      renderRow={(order) => <OrderRow order={order} forStaff />}
      empty={<EmptyPile pile={status} />}
    />
  );
}

function Refunds(): ReactNode {
  return (
    <PagedRows
      query={useRefunds()}
      renderRow={(refund) => <RefundRow refund={refund} listed />}
      empty={<EmptyPile pile="refunds" />}
    />
  );
}

export function StaffOrders(): ReactNode {
  const [pile, setPile] = useState<Pile>('paid');
  return (
    <>
      <Toolbar>
        <Segments
          role="tab"
          label={t('orders.title')}
          options={PILES.map((value) => ({ value, label: t(`orders.piles.${value}.label`) }))}
          value={pile}
          onChange={setPile}
        />
      </Toolbar>
      {pile === 'refunds' ? <Refunds /> : <PlacedOrders key={pile} status={pile} />}
    </>
  );
}
