import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

const SHORTCUTS = [
  { name: 'deals', icon: Tag, href: '/deals' },
  { name: 'shop', icon: ShoppingBag, href: '/shop' },
  { name: 'dresses', icon: Shirt, href: '/dresses' },
  { name: 'weddings', icon: Camera, href: '/real-weddings' },
  { name: 'advice', icon: BookOpen, href: '/advice' },
] as const;

export function Shortcuts(): ReactNode {
  return (
    <View className="flex-row gap-1">
      {SHORTCUTS.map(({ name, icon, href }) => (
        <Tap key={name} onPress={() => router.push(href)} className="grow items-center gap-1.5">
          <View className="h-[52px] w-[52px] items-center justify-center rounded-[18px] bg-accent-soft">
            <Icon glyph={icon} tone="accent" size={22} />
          </View>
          <Text variant="control" maxFontSizeMultiplier={1.3} className="text-[12px]">
            {t(`discover.shortcuts.${name}`)}
          </Text>
        </Tap>
      ))}
    </View>
  );
}
