import { router } from 'expo-router';
import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { MOST_COMPARED, useCompare } from '@/store/compare';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

/** Goes after something that scrolls, and floats over its foot while any vendor is chosen. */
export function CompareBar(): ReactNode {
  const count = useCompare((compare) => compare.vendors.length);
  if (count === 0) return null;
  return (
    <View className="-mt-16 h-16 w-full max-w-[480px] self-center px-4">
      <Tap
        onPress={() => router.navigate('/compare')}
        className="h-[52px] flex-row items-center gap-3 rounded-full border border-line bg-tile px-5"
      >
        <Icon glyph={Columns3} tone="on-tile" size={18} />
        <Text variant="strong" tone="on-tile" maxFontSizeMultiplier={1.3} className="flex-1">
          {t('vendors.compare.chosen', { count, most: MOST_COMPARED })}
        </Text>
        <Text variant="strong" tone="gold" maxFontSizeMultiplier={1.3}>
          {t('vendors.compare.title')}
        </Text>
      </Tap>
    </View>
  );
}

/** Lets the end of a list scroll clear of the bar. */
export function RoomForCompareBar(): ReactNode {
  return useCompare((compare) => compare.vendors.length > 0) && <View className="h-16" />;
}
