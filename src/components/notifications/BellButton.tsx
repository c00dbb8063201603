import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useUnreadCount } from '@/hooks/notifications/useUnread';
import { t } from '@/i18n';
import { gate } from '@/store/gate';
import { IconButton } from '../ui/IconButton';

export function BellButton(): ReactNode {
  return (
    <IconButton
      icon={Bell}
      label={t('notifications.title')}
      unread={useUnreadCount()}
      onPress={() => gate('account', () => router.push('/notifications'))}
    />
  );
}
