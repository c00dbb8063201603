import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twJoin } from 'tailwind-merge';
import { t } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { IconButton } from '../ui/IconButton';
import { OfflineBanner } from '../ui/OfflineBanner';
import { StickyBar, TapsWhileInFront } from '../ui/Screen';
import { Text } from '../ui/Text';

const SIDE_BY_SIDE_FROM = 768;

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
  const wide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
  const besideGallery = wide && <View className="flex-row gap-3">{actions}</View>;
  return (
    <TapsWhileInFront>
      <View className="flex-1 bg-surface" style={{ paddingTop: top, paddingBottom: bottom }}>
        <OfflineBanner />
        <ScrollView className="bg-background">
          <View
            className={twJoin(
              'w-full max-w-wide self-center',
              wide && 'flex-row items-start gap-4 p-6',
            )}
          >
            <View
              className={twJoin('overflow-hidden', wide ? 'w-1/2 rounded-card' : 'w-full')}
              style={{ aspectRatio }}
            >
              <View className="absolute left-3 top-2 z-10">
                <IconButton
                  look="surface"
                  icon={ArrowLeft}
                  label={t('common.back')}
                  onPress={() => goBack()}
                />
              </View>
              <View className="absolute right-3 top-2 z-10 flex-row">{tools}</View>
              {gallery}
            </View>
            <View className={twJoin('gap-3 p-4', wide && 'flex-1')}>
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
        {floating}
        {!wide && actions && <StickyBar className="flex-row gap-3">{actions}</StickyBar>}
      </View>
    </TapsWhileInFront>
  );
}
