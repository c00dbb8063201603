import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { t } from '@/i18n';
import type { ColourName } from '@/theme/tokens';
import { Icon, type Glyph } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const LOOKS = { sunken: 'bg-sunken', accent: 'bg-accent', surface: 'bg-surface', bare: '' };

interface Props {
  icon: Glyph;
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  unread?: number;
  disabled?: boolean;
  /** Draws the icon solid, in this colour. */
  fill?: ColourName;
}

export function IconButton({
  icon,
  label,
  onPress,
  look = 'sunken',
  unread = 0,
  disabled,
  fill,
}: Props): ReactNode {
  return (
    <Tap
      onPress={onPress}
      disabled={disabled}
      aria-label={unread ? t('common.unread', { label, count: unread }) : label}
      className={twJoin('items-center', disabled && 'opacity-40')}
    >
      <View
        className={twJoin(
          'h-[38px] w-[38px] items-center justify-center rounded-full',
          LOOKS[look],
        )}
      >
        <Icon
          glyph={icon}
          tone={fill ?? (look === 'accent' ? 'on-accent' : 'ink')}
          filled={!!fill}
          size={19}
        />
      </View>
      <CountBadge count={unread} className="absolute -right-0.5 top-0" />
    </Tap>
  );
}

export function CountBadge({ count, className }: { count: number; className?: string }): ReactNode {
  if (count === 0) return null;
  return (
    <View
      className={twJoin(
        'h-[18px] min-w-[18px] items-center justify-center rounded-full bg-accent px-1',
        className,
      )}
    >
      <Text variant="label" tone="on-accent" allowFontScaling={false} className="tracking-normal">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
