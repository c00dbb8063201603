import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { dotted } from '@/domain/text';
import { t } from '@/i18n';
import { usePalette } from '@/theme/ThemeScope';
import type { RealWedding } from '@/types/content';
import { Photo } from '../ui/Photo';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

/** `lead` is for one shown alone and large, which is worth its full picture. */
export function WeddingTile({
  wedding,
  lead,
}: {
  wedding: RealWedding;
  lead?: boolean;
}): ReactNode {
  const { tile } = usePalette();
  const count = wedding.vendor_ids.length;
  return (
    <Tap
      onPress={() => router.push(`/real-wedding/${wedding.id}`)}
      className={twJoin(
        'aspect-[16/10] w-full justify-end overflow-hidden rounded-[20px] bg-tile',
        lead && 'md:aspect-[5/2]',
      )}
    >
      <Photo
        bucket="catalogue"
        path={wedding.photo_urls[0]}
        fallback="beach"
        full={lead}
        className="absolute inset-0"
      />
      <LinearGradient colors={[`${tile}00`, `${tile}A6`, `${tile}E6`]} locations={[0, 0.42, 1]}>
        <View className="px-4 pb-3.5 pt-10">
          <Text variant="section" tone="on-tile" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {wedding.title}
          </Text>
          <Text variant="caption" tone="on-tile" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {dotted(wedding.parish, count > 0 && t('realWeddings.vendors', { count }))}
          </Text>
        </View>
      </LinearGradient>
    </Tap>
  );
}
