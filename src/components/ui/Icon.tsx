import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/theme/ThemeScope';
import type { ColourName } from '@/theme/tokens';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  tone?: ColourName;
  size?: number;
  filled?: boolean;
}

export const Icon = memo(function Icon({
  glyph: Shape,
  tone = 'ink',
  size = 20,
  filled,
}: Props): ReactNode {
  const colour = usePalette()[tone];
  return (
    <View aria-hidden>
      <Shape size={size} color={colour} fill={filled ? colour : 'none'} />
    </View>
  );
});
