import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twJoin } from 'tailwind-merge';
import { useIsWide } from '@/hooks/useIsWide';
import { BackButton } from '../ui/Header';
import { OfflineBanner } from '../ui/OfflineBanner';
import { StickyBar, TapsWhileInFront } from '../ui/Screen';
import { Text } from '../ui/Text';

const BAR_HEIGHT = 60;
/** Of a phone's height, so that the title and price show under the photos. */
const TALLEST_SHARE = 0.56;

interface Props {
  gallery: ReactNode;
  aspectRatio: number;
  label: string;
  title: string;
  /** The line under the title. */
  figures: ReactNode;
  /** Round buttons over the gallery. */
  tools?: ReactNode;
  actions: ReactNode;
  /** On a wide window, puts the actions above words that would push them out of sight. */
  actionsFirst?: boolean;
  /** Floats over the foot of what scrolls. */
  floating?: ReactNode;
  children: ReactNode;
}

/** Stays in reach however far the screen scrolls. */
function TopBar({ solid, tools }: { solid: boolean; tools: ReactNode }): ReactNode {
  return (
    <View
      className={twJoin(
        'absolute z-10 w-full justify-center border-b',
        solid ? 'border-line bg-surface' : 'border-transparent',
      )}
      style={{ height: BAR_HEIGHT }}
    >
      <View className="w-full max-w-wide flex-row justify-between self-center px-3">
        <BackButton look={solid ? 'sunken' : 'surface'} />
        <View className="flex-row">{tools}</View>
      </View>
    </View>
  );
}

/** A detail screen headed by its photos, which move beside the words on a wide window. */
export function GalleryScreen({
  gallery,
  aspectRatio,
  label,
  title,
  figures,
  tools,
  actions,
  actionsFirst,
  floating,
  children,
}: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const wide = useIsWide();
  const { width, height } = useWindowDimensions();
  const galleryHeight = Math.min(width / aspectRatio, height * TALLEST_SHARE);
  const [pastGallery, setPastGallery] = useState(false);
  const besideGallery = wide && <View className="flex-row gap-3">{actions}</View>;
  return (
    <TapsWhileInFront>
      <View className="flex-1 bg-surface" style={{ paddingTop: top, paddingBottom: bottom }}>
        <OfflineBanner />
        <View className="flex-1">
          <TopBar solid={wide || pastGallery} tools={tools} />
          <ScrollView
            tabIndex={0}
            className="bg-background"
            scrollEventThrottle={32}
            onScroll={({ nativeEvent }) =>
              setPastGallery(nativeEvent.contentOffset.y > galleryHeight - BAR_HEIGHT)
            }
          >
            <View
              className={twJoin(
                'w-full max-w-wide self-center',
                wide && 'flex-row items-start gap-4 px-4 pb-6 pt-20',
              )}
            >
              <View
                className={twJoin(
                  'overflow-hidden',
                  wide ? 'w-1/2 rounded-card web:sticky web:top-20' : 'w-full',
                )}
                style={wide ? { aspectRatio } : { height: galleryHeight }}
              >
                {gallery}
              </View>
              <View className={twJoin('gap-3 p-4', wide && 'flex-1 pt-1')}>
                <View className="gap-0.5">
                  <Text variant="label">{label}</Text>
                  <Text variant={title.length > 20 ? 'heading' : 'title'} level={1}>
                    {title}
                  </Text>
                  <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-0.5">
                    {figures}
                  </View>
                </View>
                {actionsFirst && besideGallery}
                {children}
                {!actionsFirst && besideGallery}
              </View>
            </View>
          </ScrollView>
        </View>
        {floating}
        {!wide && actions && <StickyBar className="flex-row gap-3">{actions}</StickyBar>}
      </View>
    </TapsWhileInFront>
  );
}
