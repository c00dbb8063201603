import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { memo, type ReactNode } from 'react';
import type { Thread } from '@/domain/chat';
import { useLines, useThread, useWatchedThread } from '@/hooks/chat/useConversation';
import { useDraft, type Draft } from '@/hooks/chat/useDraft';
import { t } from '@/i18n';
import { toggleBlock } from '@/store/chat/threads';
import { useDevice } from '@/store/device';
import { attempt } from '@/store/feedback';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { QueryView } from '../ui/QueryView';
import { Page, StickyBar } from '../ui/Screen';
import { Composer } from './Composer';
import { EmptyThread } from './EmptyThread';
import { MessageList } from './MessageList';
import { ThreadSubject } from './ThreadSubject';

/** Typing redraws the pane, and should not redraw the history. */
const History = memo(MessageList);

function Ended(): ReactNode {
  return (
    <EmptyState
      picture={MessageCircleOff}
      title={t('chat.ended.title')}
      message={t('chat.ended.message')}
    >
      <Button
        look="secondary"
        label={t('chat.ended.action')}
        onPress={() => router.dismissTo('/messages')}
      />
    </EmptyState>
  );
}

function Foot({ thread, draft }: { thread: Thread | undefined; draft: Draft }): ReactNode {
  if (thread?.part === 'moderator') {
    return (
      <StickyBar>
        <Notice tint="neutral" message={t('chat.composer.readOnly')} />
      </StickyBar>
    );
  }
  if (thread?.blocked && thread.other) {
    const { name } = thread.other;
    return (
      <StickyBar>
        <Notice tint="neutral" icon={Ban} message={t('chat.composer.blocked', { name })} />
        <Button
          look="secondary"
          label={t('safety.block.undo', { name })}
          onPress={() => attempt(toggleBlock(thread))}
        />
      </StickyBar>
    );
  }
  return <Composer draft={draft} picksVendors={thread?.part === 'assistant'} />;
}

/** A conversation and its composer. Writing never waits for the history to load. */
export function ThreadPane({ id, vendorId }: { id: string; vendorId?: string }): ReactNode {
  const thread = useThread(id);
  const lines = useLines(id);
  const query = useWatchedThread(id);
  const draft = useDraft(id, vendorId);
  const isOwn = useDevice((device) => device.identity?.id === id);
  const empty = (
    <EmptyThread
      sellerName={thread?.other?.name}
      onOpener={(text) => draft.edit({ text: `${draft.text} ${text}`.trim() })}
    />
  );

  return (
    <>
      {thread && <ThreadSubject thread={thread} />}
      {lines.length > 0 ? (
        <History threadId={id} lines={lines} />
      ) : (
        <Page>
          {isOwn && query.isPaused ? (
            empty
          ) : (
            <QueryView query={{ ...query, data: thread }}>
              {(found) => (found ? empty : <Ended />)}
            </QueryView>
          )}
        </Page>
      )}
      {thread !== null && <Foot thread={thread} draft={draft} />}
    </>
  );
}
