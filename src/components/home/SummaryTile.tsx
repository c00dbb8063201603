import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

interface Props {
  label: string;
  figure: string;
  unit: string;
  meter: ReactNode;
  caption: string;
  onPress: () => void;
}

export function SummaryTile({ label, figure, unit, meter, caption, onPress }: Props): ReactNode {
  return (
    <Tap
      onPress={onPress}
      className="flex-1 justify-start gap-1.5 rounded-card border border-line bg-surface p-3.5"
    >
      <View className="flex-row items-center justify-between">
        <Text variant="label">{label}</Text>
        <Icon glyph={ChevronRight} tone="muted" size={16} />
      </View>
      <Text variant="caption" maxFontSizeMultiplier={1.2} className="leading-[34px]">
        <Text variant="figure" maxFontSizeMultiplier={1.2} className="max-[350px]:text-[22px]">
          {figure}
        </Text>{' '}
        {unit}
      </Text>
      {meter}
      <Text variant="caption">{caption}</Text>
    </Tap>
  );
}
