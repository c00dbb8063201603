import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { useConnection } from '@/store/connection';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner({ message }: { message?: string }): ReactNode {
  const online = useConnection((connection) => connection.online);
  if (online) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-warning-soft px-4 py-1.5"
    >
      <Icon glyph={CloudOff} tone="warning" size={15} />
      <Text variant="control" tone="warning" maxFontSizeMultiplier={1.4} className="shrink">
        {message ?? t('common.offline')}
      </Text>
    </View>
  );
}
