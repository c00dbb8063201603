import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { EndedThread, Thread } from '@/domain/chat';
import { useThreads } from '@/hooks/chat/useThreads';
import { useProfile } from '@/hooks/usePlanRows';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { messageAssistant, openThread } from '@/store/chat/openThread';
import { useDevice } from '@/store/device';
import { ChatInboxRow } from '../staff/StaffTools';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Row';
import { ThreadList } from './ThreadList';
import { AssistantFace, ThreadRow } from './ThreadRow';

function AssistantRow({ thread }: { thread?: Thread | EndedThread }): ReactNode {
  const today = useToday();
  if (useProfile()?.role === 'staff') return <ChatInboxRow />;
  if (thread) return <ThreadRow thread={thread} today={today} onOpen={openThread} />;
  return (
    <Row
      leading={<AssistantFace />}
      title={t('chat.assistant')}
      caption={t('chat.list.invitation')}
      onPress={() => messageAssistant()}
    />
  );
}

/** The assistant, always first and always in reach, then the dress threads. */
export function MyThreads(): ReactNode {
  const query = useThreads('my_threads');
  const ownId = useDevice((device) => device.identity?.id);
  return (
    <ThreadList
      query={{ ...query, data: query.data?.filter(({ id }) => id !== ownId) }}
      groupOf={() => t('chat.list.dresses')}
      onOpen={openThread}
      header={
        <Card className="mb-3">
          <AssistantRow thread={query.data?.find(({ id }) => id === ownId)} />
        </Card>
      }
      empty={
        <EmptyState
          picture="dress"
          title={t('chat.list.emptyTitle')}
          message={t('chat.list.emptyMessage')}
        >
          <Button
            look="secondary"
            label={t('chat.list.browse')}
            onPress={() => router.push('/dresses')}
          />
        </EmptyState>
      }
    />
  );
}
