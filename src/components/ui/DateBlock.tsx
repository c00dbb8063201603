import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { formatDay, type Day } from '@/domain/dates';
import { Text } from './Text';
import { TINTS, type Tint } from './tints';

export function DateBlock({ day, tint = 'accent' }: { day: Day; tint?: Tint }): ReactNode {
  const { ground, tone } = TINTS[tint];
  return (
    <View
      role="img"
      aria-label={formatDay(day)}
      className={twJoin('min-h-11 min-w-11 items-center justify-center rounded-xl px-1', ground)}
    >
      <Text
        variant="mono"
        tone={tone}
        maxFontSizeMultiplier={1.4}
        className="text-[16px] leading-[19px]"
      >
        {day.slice(-2)}
      </Text>
      <Text
        variant="label"
        tone={tone}
        maxFontSizeMultiplier={1.4}
        className="text-[10px] leading-[13px] tracking-[0.4px]"
      >
        {formatDay(day, 'month')}
      </Text>
    </View>
  );
}
