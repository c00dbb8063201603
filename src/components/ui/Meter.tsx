import type { ReactNode } from 'react';
import { View } from 'react-native';

const FILLS = { accent: 'bg-accent', muted: 'bg-muted', danger: 'bg-danger' };

interface Props {
  total: number;
  parts: Partial<Record<keyof typeof FILLS, number>>;
}

/** A picture of figures that the text beside it also gives. */
export function Meter({ total, parts }: Props): ReactNode {
  return (
    <View aria-hidden className="h-1.5 flex-row overflow-hidden rounded-full bg-line">
      {Object.entries(parts).map(([fill, part]) => (
        <View
          key={fill}
          className={FILLS[fill as keyof typeof FILLS]}
          style={{ width: `${part && Math.min(part / total, 1) * 100}%` }}
        />
      ))}
    </View>
  );
}
