import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { describeError } from '@/i18n';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { TINTS, type Tint } from './tints';

interface Props {
  message: string;
  tint?: Tint;
  icon?: Glyph;
}

export function Notice({ message, tint = 'warning', icon = CircleAlert }: Props): ReactNode {
  const { ground, tone } = TINTS[tint];
  useAnnouncement(tint === 'danger' && message);
  return (
    <View
      role={tint === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={twJoin('flex-row items-center gap-3 rounded-input px-4 py-3', ground)}
    >
      <Icon glyph={icon} tone={tone} />
      <Text tone={tone} className="flex-1">
        {message}
      </Text>
    </View>
  );
}

export function FailureNotice({ error }: { error: unknown }): ReactNode {
  return error ? <Notice tint="danger" message={describeError(error)} /> : null;
}
