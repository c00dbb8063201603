import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { t } from '@/i18n';
import { Constants } from '@/types/database';
import type { ProductCategory } from '@/types/shop';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

interface Props {
  /** Null is every category. */
  value: ProductCategory | null;
  onChange: (category: ProductCategory | null) => void;
}

export function CategoryTabs({ value, onChange }: Props): ReactNode {
  return (
    <View className="border-b border-line bg-surface">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="w-full max-w-wide self-center"
      >
        <View role="tablist" aria-label={t('shop.categoriesLabel')} className="flex-row px-1">
          {[null, ...Constants.public.Enums.product_category].map((category) => (
            <Tap
              key={category}
              role="tab"
              aria-selected={category === value}
              onPress={() => onChange(category)}
              className={twJoin(
                'items-center border-b-2 px-3',
                category === value ? 'border-accent' : 'border-transparent',
              )}
            >
              <Text variant="control" tone={category === value ? 'accent' : 'muted'}>
                {category ? t(`shop.categories.${category}`) : t('common.all')}
              </Text>
            </Tap>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
