import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useThreadCounts } from '@/hooks/chat/useThreads';
import { t } from '@/i18n';
import { IconButton } from '../ui/IconButton';

export function MessagesButton(): ReactNode {
  const { unread, waiting } = useThreadCounts();
  return (
    <IconButton
      icon={MessageCircle}
      label={t('chat.title')}
      unread={unread + waiting}
      onPress={() => router.push('/messages')}
    />
  );
}
