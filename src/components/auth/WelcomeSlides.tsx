import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { t } from '@/i18n';
import { Art } from '../ui/Art';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

const SLIDES = [
  { name: 'plan', scene: 'beach' },
  { name: 'vendors', scene: 'house' },
  { name: 'guests', scene: 'bouquet' },
] as const;

export function WelcomeSlides(): ReactNode {
  const pager = useRef<ScrollView>(null);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [current, setCurrent] = useState(0);

  return (
    <View
      className="grow"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setCurrent(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {SLIDES.map(({ name, scene }, index) => (
          <View key={name} aria-hidden={index !== current} className="grow" style={{ width }}>
            <Art scene={scene} className="min-h-44 grow" />
            <View className="-mt-7 min-h-[212px] items-center gap-3 rounded-t-sheet bg-surface px-6 pt-7 md:min-h-44">
              <Text variant="label" tone="accent" className="text-[13px]">
                {t('common.appName')}
              </Text>
              <Text variant="title" level={1} className="text-center">
                {t(`auth.slides.${name}.title`)}
              </Text>
              <Text variant="large" tone="muted" className="text-center">
                {t(`auth.slides.${name}.message`)}
              </Text>
            </View>
          </View>
        ))}
      </ScrollView>
      <View role="tablist" className="flex-row justify-center">
        {SLIDES.map(({ name }, index) => (
          <Tap
            key={name}
            role="tab"
            aria-selected={index === current}
            aria-label={t('auth.slide', { number: index + 1, total: SLIDES.length })}
            onPress={() => pager.current?.scrollTo({ x: index * width })}
            className={['items-end', 'items-center', 'items-start'][index]}
          >
            <View
              className={twJoin(
                'h-2 rounded-full',
                index === current ? 'w-5 bg-ink' : 'w-2 bg-outline',
              )}
            />
          </Tap>
        ))}
      </View>
    </View>
  );
}
