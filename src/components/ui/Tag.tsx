import { memo, type ReactNode } from 'react';
import { twJoin } from 'tailwind-merge';
import { Text } from './Text';
import { TINTS, type Tint } from './tints';

export const Tag = memo(function Tag({
  label,
  tint = 'neutral',
}: {
  label: string;
  tint?: Tint;
}): ReactNode {
  const { ground, tone } = TINTS[tint];
  return (
    <Text
      variant="control"
      tone={tone}
      maxFontSizeMultiplier={1.4}
      className={twJoin(
        'shrink-0 overflow-hidden rounded-full px-2.5 py-0.5 text-[12px] leading-[18px]',
        ground,
      )}
    >
      {label}
    </Text>
  );
});
