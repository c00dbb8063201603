import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { EndedThread, Thread } from '@/domain/chat';
import { useThread } from '@/hooks/chat/useConversation';
import { useThreads } from '@/hooks/chat/useThreads';
import { t } from '@/i18n';
import { openThread } from '@/store/chat/openThread';
import { threadTitle } from '../chat/labels';
import { ThreadList } from '../chat/ThreadList';
import { ThreadMenu } from '../chat/ThreadMenu';
import { ThreadPane } from '../chat/ThreadPane';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';

const SIDE_BY_SIDE_FROM = 860;

function groupOf(thread: Thread | EndedThread): string {
  const isWaiting = 'waitingSince' in thread && thread.waitingSince;
  return t(isWaiting ? 'staff.chats.waiting' : 'staff.chats.answered');
}

function ChosenThread({ id }: { id: string }): ReactNode {
  const thread = useThread(id);
  return (
    <>
      <View className="min-h-14 flex-row items-center gap-3 bg-surface pl-4 pr-3">
        <Text variant="section" level={2} numberOfLines={1} className="flex-1">
          {threadTitle(thread)}
        </Text>
        <ThreadMenu id={id} />
      </View>
      <ThreadPane id={id} />
    </>
  );
}

export function ChatInbox(): ReactNode {
  const query = useThreads('staff_threads');
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
  const [chosen, setChosen] = useState<string>();

  const list = (
    <ThreadList
      query={query}
      groupOf={groupOf}
      selectedId={isWide ? chosen : undefined}
      onOpen={isWide ? setChosen : openThread}
      empty={
        <EmptyState
          picture="bouquet"
          title={t('staff.chats.emptyTitle')}
          message={t('staff.chats.emptyMessage')}
        />
      }
    />
  );
  if (!isWide || !query.data?.length) return list;
  return (
    <View className="w-full max-w-wide flex-1 flex-row self-center">
      <View className="w-[400px]">{list}</View>
      <View className="flex-1 border-x border-line">
        {chosen ? (
          <ChosenThread key={chosen} id={chosen} />
        ) : (
          <EmptyState
            picture={MessagesSquare}
            title={t('staff.chats.chooseTitle')}
            message={t('staff.chats.chooseMessage')}
          />
        )}
      </View>
    </View>
  );
}
