import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { usePalette } from '@/theme/ThemeScope';
import { Icon, type Glyph } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const LOOKS = {
  primary: { box: 'bg-accent', tone: 'on-accent' },
  secondary: { box: 'border border-line bg-surface', tone: 'ink' },
  quiet: { box: '', tone: 'ink' },
  danger: { box: 'bg-danger-soft', tone: 'danger' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  large?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  busy,
  disabled,
  large,
  className,
}: ButtonProps): ReactNode {
  const { box, tone } = LOOKS[look];
  const palette = usePalette();
  return (
    <Tap
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      className={twMerge(
        'min-h-[52px] flex-row items-center gap-2 rounded-full px-5 py-2',
        box,
        disabled && 'opacity-50',
        className,
      )}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon glyph={icon} tone={tone} size={18} />
      )}
      <Text
        variant={large ? 'section' : 'strong'}
        tone={tone}
        className="shrink text-center font-bold"
      >
        {label}
      </Text>
    </Tap>
  );
}

export function TextButton({
  label,
  onPress,
  className,
}: Pick<ButtonProps, 'label' | 'onPress' | 'className'>): ReactNode {
  return (
    <Tap onPress={onPress} className={className}>
      <Text variant="control" tone="accent">
        {label}
      </Text>
    </Tap>
  );
}
