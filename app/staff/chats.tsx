import type { ReactNode } from 'react';
import { ChatInbox } from '@/components/staff/ChatInbox';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

export default function StaffChatsRoute(): ReactNode {
  return (
    <Screen title={t('staff.tools.chats.title')} offlineMessage={t('chat.offline')}>
      <ChatInbox />
    </Screen>
  );
}
