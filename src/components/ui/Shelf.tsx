import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Section } from './Section';

const SHOWN = 6;
const WIDEST_TILE = 280;

interface Props<Item> {
  title: string;
  /** Where "See all" leads. */
  href: Href;
  items: Item[] | undefined;
  tileWidth: number;
  renderTile: (item: Item) => ReactNode;
}

/** The first few of a list, scrolling sideways. With none to show, it takes no room. */
export function Shelf<Item extends { id: string }>({
  title,
  href,
  items,
  tileWidth,
  renderTile,
}: Props<Item>): ReactNode {
  const { fontScale } = useWindowDimensions();
  if (!items?.length) return null;
  return (
    <Section title={title} onSeeAll={() => router.push(href)}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-3 px-4"
      >
        {items.slice(0, SHOWN).map((item) => (
          <View
            key={item.id}
            style={{ width: Math.min(tileWidth * Math.max(fontScale, 1), WIDEST_TILE) }}
          >
            {renderTile(item)}
          </View>
        ))}
      </ScrollView>
    </Section>
  );
}
