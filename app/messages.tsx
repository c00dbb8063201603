import type { ReactNode } from 'react';
import { MyThreads } from '@/components/chat/MyThreads';
import { WithAccount } from '@/components/shell/WithAccount';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

export default function MessagesRoute(): ReactNode {
  return (
    <Screen title={t('chat.title')} offlineMessage={t('chat.offline')}>
      <WithAccount why="chat.signIn">{() => <MyThreads />}</WithAccount>
    </Screen>
  );
}
