import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { IconButton } from './IconButton';
import { LiveText } from './LiveText';
import { Text } from './Text';

export interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  min?: number;
  max: number;
  large?: boolean;
  onChange: (value: number) => void;
}

export const Stepper = memo(function Stepper({
  label,
  hint,
  value,
  min = 1,
  max,
  large,
  onChange,
}: StepperProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <Text variant={large ? 'section' : 'strong'}>{label}</Text>
        {!!hint && (
          <Text variant={large ? 'body' : 'caption'} tone="muted">
            {hint}
          </Text>
        )}
      </View>
      <IconButton
        icon={Minus}
        label={t('common.fewer', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <LiveText variant="figure" className="min-w-8 text-center text-[22px] leading-[30px]">
        {value}
      </LiveText>
      <IconButton
        icon={Plus}
        label={t('common.more', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
});
