import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { Text } from './Text';
import { TINTS, type Tint } from './tints';

export function Tag({ label, tint = 'neutral' }: { label: string; tint?: Tint }): ReactNode {
  const { ground, tone } = TINTS[tint];
  return (
    <View className={twJoin('rounded-full px-2.5 py-0.5', ground)}>
      <Text
        variant="control"
        tone={tone}
        maxFontSizeMultiplier={1.4}
        className="text-[12px] leading-[18px]"
      >
        {label}
      </Text>
    </View>
  );
}
