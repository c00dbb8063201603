import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import {
  percentPaid,
  spendingSlices,
  type BudgetLine,
  type Slice,
  type Sums,
} from '@/domain/budget';
import { formatMoney, formatShortMoney } from '@/domain/money';
import { t } from '@/i18n';
import { usePalette } from '@/theme/ThemeScope';
import { Text } from '../ui/Text';

const COLOURS = ['chart-1', 'chart-2', 'chart-3', 'chart-4', 'chart-5', 'chart-6'] as const;
const SIZE = 126;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 54, strokeWidth: 18, fill: 'none' };
const AROUND = 2 * Math.PI * RING.r;
const GAP = 3;

type ColouredSlice = Slice & { colour: string };

function Donut({ slices, totals }: { slices: ColouredSlice[]; totals: Sums }): ReactNode {
  const palette = usePalette();
  const percent = percentPaid(totals);
  const lengthOf = (some: Slice[]): number =>
    some.reduce((length, { paid }) => length + (paid / totals.paid) * AROUND, 0);
  const gap = slices.length > 1 ? GAP : 0;

  return (
    <View className="items-center justify-center">
      <View aria-hidden style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={SIZE} height={SIZE}>
          {slices.length === 0 && <Circle {...RING} stroke={palette.line} />}
          {slices.map((slice, index) => (
            <Circle
              key={slice.category}
              {...RING}
              stroke={slice.colour}
              strokeDasharray={[Math.max(lengthOf([slice]) - gap, 1), AROUND]}
              strokeDashoffset={-lengthOf(slices.slice(0, index))}
            />
          ))}
        </Svg>
      </View>
      <View accessible className="absolute items-center">
        <Text
          variant="figure"
          tone={totals.remaining < 0 ? 'danger' : 'ink'}
          allowFontScaling={false}
          className="text-[21px] leading-[26px]"
        >
          {percent === null || percent > 999 ? formatShortMoney(totals.paid) : `${percent}%`}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.2}>
          {t('budget.paidUnit')}
        </Text>
      </View>
    </View>
  );
}

/** The legend names each slice with its amount, in the donut's order, so it needs no colour. */
export function SpendingChart({ lines, totals }: { lines: BudgetLine[]; totals: Sums }): ReactNode {
  const palette = usePalette();
  const slices = spendingSlices(lines, COLOURS.length).map((slice, index) => ({
    ...slice,
    colour: palette[COLOURS[index] ?? 'outline'],
  }));

  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-5 gap-y-3 p-4">
      <Donut slices={slices} totals={totals} />
      <View className="grow basis-40 gap-2">
        {slices.length === 0 && <Text variant="caption">{t('budget.nothingPaid')}</Text>}
        {slices.map(({ category, paid, colour }) => (
          <View key={category} accessible className="flex-row flex-wrap items-center gap-x-2">
            <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: colour }} />
            <Text variant="caption" tone="ink" className="grow">
              {t(`budget.categories.${category}`)}
            </Text>
            <Text variant="mono" className="text-[12px] leading-[18px]">
              {formatMoney(paid)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
