import type { ReactElement, ReactNode } from 'react';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { CardSlice } from './Card';
import { List } from './List';
import { MoreToLoad } from './MoreToLoad';
import { QueryPage } from './QueryPage';

interface Props<Item> {
  query: PagedQuery<Item>;
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
  empty: ReactNode;
}

/** An endless card of rows. */
export function PagedRows<Item extends { id: string }>({
  query,
  renderRow,
  header,
  empty,
}: Props<Item>): ReactNode {
  const items = query.data;
  if (!items?.length) return <QueryPage query={query} empty={empty} />;
  return (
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
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ListFooterComponent={<MoreToLoad query={query} />}
    />
  );
}
