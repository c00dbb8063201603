import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { removeFromCompare } from '@/store/compare';
import type { ComparedVendor } from '@/types/directory';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { priceRange } from '../vendors/labels';
import { Rating } from '../vendors/Rating';
import { VendorPhoto } from '../vendors/VendorPhoto';

type Column = ComparedVendor & { listed: boolean };

/** Any larger, and a price breaks between its digits. */
const LARGEST_TEXT = 1.3;

const ROWS = [
  {
    name: 'category',
    cell: ({ category }: Column): ReactNode => (
      <Text variant="caption" maxFontSizeMultiplier={LARGEST_TEXT} tone="ink">
        {t(`vendors.categories.${category}`)}
      </Text>
    ),
  },
  {
    name: 'price',
    cell: (vendor: Column): ReactNode => (
      <Text variant="mono" maxFontSizeMultiplier={LARGEST_TEXT} className="text-[13px]">
        {priceRange(vendor)}
      </Text>
    ),
  },
  {
    name: 'rating',
    cell: (vendor: Column): ReactNode => (
      <View className="max-w-[88px]">
        <Rating vendor={vendor} withCount />
      </View>
    ),
  },
  {
    name: 'parish',
    cell: ({ parish }: Column): ReactNode => (
      <Text variant="caption" maxFontSizeMultiplier={LARGEST_TEXT} tone="ink">
        {parish}
      </Text>
    ),
  },
] as const;

function ColumnHead({ vendor, alone }: { vendor: Column; alone: boolean }): ReactNode {
  return (
    <View role="columnheader" className="flex-1">
      <Tap onPress={() => router.push(`/vendor/${vendor.id}`)} className="gap-1.5">
        <VendorPhoto
          vendor={vendor}
          className={`w-full rounded-xl ${alone ? 'aspect-[2/1]' : 'aspect-square'}`}
        />
        <Text variant="strong" maxFontSizeMultiplier={LARGEST_TEXT}>
          {vendor.name}
        </Text>
        {!vendor.listed && (
          <Text variant="caption" maxFontSizeMultiplier={LARGEST_TEXT} tone="warning">
            {t('vendors.unlisted')}
          </Text>
        )}
      </Tap>
      <View className="absolute -right-2 -top-2">
        <IconButton
          look="surface"
          icon={X}
          label={t('vendors.compare.remove', { name: vendor.name })}
          onPress={() => removeFromCompare(vendor.id)}
        />
      </View>
    </View>
  );
}

/** Each row's name sits above its cells, so that three columns fit a small phone. */
export function CompareTable({ vendors }: { vendors: Column[] }): ReactNode {
  return (
    <Card role="table" aria-label={t('vendors.compare.title')}>
      <View role="row" className="flex-row gap-1.5 p-2">
        {vendors.map((vendor) => (
          <ColumnHead key={vendor.id} vendor={vendor} alone={vendors.length === 1} />
        ))}
      </View>
      {ROWS.map(({ name, cell }) => (
        <View key={name} role="rowgroup" className="gap-1 border-t border-line px-2 py-3">
          <View role="row">
            <Text role="rowheader" variant="label">
              {t(`vendors.compare.rows.${name}`)}
            </Text>
          </View>
          <View role="row" className="flex-row gap-1.5">
            {vendors.map((vendor) => (
              <View key={vendor.id} role="cell" className="flex-1">
                {vendor.listed ? cell(vendor) : <Text tone="muted">–</Text>}
              </View>
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}
