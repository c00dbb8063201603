import { memo, type ReactNode } from 'react';
import { twJoin } from 'tailwind-merge';
import { Card } from './Card';
import { Text } from './Text';

/** One of a row of counts. The `leading` one is on the dark tile. */
export const Total = memo(function Total({
  label,
  count,
  unit,
  leading,
}: {
  label: string;
  count: number;
  unit: string;
  leading?: boolean;
}): ReactNode {
  const quiet = leading ? 'on-tile-muted' : 'muted';
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${count} ${unit}`}
      className={twJoin(
        'grow basis-20 py-2.5 pl-3 pr-1',
        leading && 'basis-24 border-tile bg-tile',
      )}
    >
      <Text variant="label" tone={quiet} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <Text variant="figure" tone={leading ? 'gold' : 'ink'} maxFontSizeMultiplier={1.2}>
        {count}
      </Text>
      <Text variant="caption" tone={quiet} maxFontSizeMultiplier={1.2}>
        {unit}
      </Text>
    </Card>
  );
});
