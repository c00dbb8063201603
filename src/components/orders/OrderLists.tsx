import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useOrdersOf, usePlacedOrders, useRefunds } from '@/hooks/orders/useOrders';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import type { PlacedStatus } from '@/services/orders';
import { BackToShop } from '../shop/BackToShop';
import { CardSlice } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { MoreToLoad } from '../ui/PagedGrid';
import { QueryView } from '../ui/QueryView';
import { Page } from '../ui/Screen';
import { Segments } from '../ui/Segments';
import { OrderRow, RefundRow } from './OrderRows';

const PILES = ['paid', 'shipped', 'cancelled', 'refunds'] as const;
type Pile = (typeof PILES)[number];

interface RowsProps<Item> {
  query: PagedQuery<Item>;
  renderRow: (item: Item) => ReactNode;
  empty: ReactNode;
}

function PagedRows<Item extends { id: string }>({
  query,
  renderRow,
  empty,
}: RowsProps<Item>): ReactNode {
  return (
    <QueryView query={query}>
      {(items) =>
        items.length === 0 ? (
          <Page>{empty}</Page>
        ) : (
          <List
            tabIndex={0}
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <CardSlice first={index === 0} last={index === items.length - 1}>
                {renderRow(item)}
              </CardSlice>
            )}
            onEndReached={query.loadMore}
            ListFooterComponent={<MoreToLoad query={query} />}
          />
        )
      }
    </QueryView>
  );
}

export function MyOrders({ userId }: { userId: string }): ReactNode {
  return (
    <PagedRows
      query={useOrdersOf(userId)}
      renderRow={(order) => <OrderRow order={order} />}
      empty={<BackToShop why="orders.none" />}
    />
  );
}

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
      <View className="w-full max-w-page self-center px-4 pt-4">
        <Segments
          role="tab"
          label={t('orders.title')}
          options={PILES.map((value) => ({ value, label: t(`orders.piles.${value}.label`) }))}
          value={pile}
          onChange={setPile}
        />
      </View>
      {pile === 'refunds' ? <Refunds /> : <PlacedOrders key={pile} status={pile} />}
    </>
  );
}
