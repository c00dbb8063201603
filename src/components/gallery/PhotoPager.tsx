import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface Props {
  count: number;
  index: number;
  onIndex: (index: number) => void;
  renderPage: (index: number) => ReactNode;
}

/** Pages to swipe through. Only those beside the current one are drawn, and so downloaded. */
export function PhotoPager({ count, index, onIndex, renderPage }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const showing = useRef(index);
  const [size, setSize] = useState({ width: 0, height: 0 });

  useEffect(() => {
    if (showing.current === index) return;
    showing.current = index;
    scroller.current?.scrollTo({ x: index * size.width, animated: false });
  }, [index, size.width]);

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size.width > 0 && (
        <ScrollView
          key={size.width}
          ref={scroller}
          horizontal
          pagingEnabled
          tabIndex={0}
          className="absolute inset-0"
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onContentSizeChange={() =>
            scroller.current?.scrollTo({ x: index * size.width, animated: false })
          }
          onScroll={({ nativeEvent }) => {
            // The web sends a last event after a delay, and it reads 0 if the pager has gone.
            if (!scroller.current) return;
            const page = Math.round(nativeEvent.contentOffset.x / size.width);
            showing.current = Math.min(Math.max(page, 0), count - 1);
            onIndex(showing.current);
          }}
        >
          {Array.from({ length: count }, (_, page) => (
            <View key={page} style={size}>
              {Math.abs(page - index) <= 1 && renderPage(page)}
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}
