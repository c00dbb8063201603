import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { threadTitle } from '@/components/chat/labels';
import { ThreadMenu } from '@/components/chat/ThreadMenu';
import { ThreadPane } from '@/components/chat/ThreadPane';
import { WithAccount } from '@/components/shell/WithAccount';
import { Screen } from '@/components/ui/Screen';
import { useThread } from '@/hooks/chat/useConversation';
import { t } from '@/i18n';
import { useDevice } from '@/store/device';

export default function ThreadRoute(): ReactNode {
  const { id, vendor } = useLocalSearchParams<{ id: string; vendor?: string }>();
  const thread = useThread(id);
  const isOwn = useDevice((device) => device.identity?.id === id);
  return (
    <Screen
      title={threadTitle(thread, isOwn)}
      right={<ThreadMenu id={id} />}
      offlineMessage={t('chat.offline')}
    >
      <WithAccount why="chat.signIn">
        {() => <ThreadPane key={id} id={id} vendorId={vendor} />}
      </WithAccount>
    </Screen>
  );
}
