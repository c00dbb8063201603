import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { List } from './List';
import { MoreToLoad } from './MoreToLoad';
import { QueryPage } from './QueryPage';

const WIDEST_GRID = 1120;
const ROOMY_TILE = 210;
const WIDE_TILE = 340;
/** With each cell's own 6, this makes the screen's 16 at the edge. */
const PADDING = { padding: 10 };

function useColumns(wideTiles?: boolean): number {
  const { width, fontScale } = useWindowDimensions();
  const fewest = wideTiles || fontScale > 1.5 ? 1 : 2;
  const tile = wideTiles ? WIDE_TILE : ROOMY_TILE;
  return Math.max(fewest, Math.floor(Math.min(width, WIDEST_GRID) / (tile * fontScale)));
}

interface Props<Item> {
  query: PagedQuery<Item>;
  renderTile: (item: Item) => ReactElement;
  /** One tile's `Bone`s. */
  tileSkeleton: ReactNode;
  empty: ReactNode;
  /** One to a row on a phone. */
  wideTiles?: boolean;
  /** What the grid is the answer to. When that changes, it goes back to the top. */
  question?: unknown;
  footer?: ReactNode;
}

/** An endless grid, which gains columns on a wide window. */
export function PagedGrid<Item extends { id: string }>({
  query,
  renderTile,
  tileSkeleton,
  empty,
  wideTiles,
  question,
  footer,
}: Props<Item>): ReactNode {
  const columns = useColumns(wideTiles);
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [question]);
  const [pulled, setPulled] = useState(false);
  const refresh = (): void => {
    setPulled(true);
    void query.refetch().then(() => setPulled(false));
  };
  const skeleton = (
    <View className="-m-1.5 flex-row flex-wrap">
      {Array.from({ length: columns * 2 }, (_, index) => (
        <View key={index} className="p-1.5" style={{ width: `${100 / columns}%` }}>
          {tileSkeleton}
        </View>
      ))}
    </View>
  );

  if (!query.data?.length)
    return <QueryPage query={query} skeleton={skeleton} empty={empty} className="max-w-wide" />;
  return (
    <List
      key={columns}
      ref={list}
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      className="max-w-wide"
      contentContainerStyle={PADDING}
      data={query.data}
      numColumns={columns}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View className="grow p-1.5">{renderTile(item)}</View>}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      refreshing={pulled && !query.isPaused}
      onRefresh={refresh}
      ListFooterComponent={
        <>
          <MoreToLoad query={query} />
          {footer}
        </>
      }
    />
  );
}
