import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactNode } from 'react';
import { WithAccount } from '@/components/shell/WithAccount';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Page, Screen } from '@/components/ui/Screen';
import { isProblem } from '@/domain/problem';
import { useDressThreadId } from '@/hooks/chat/useThreads';
import { describeError, t } from '@/i18n';

function ToThread({ listingId }: { listingId: string }): ReactNode {
  const query = useDressThreadId(listingId);
  if (isProblem(query.error, 'listing_gone', 'own_listing'))
    return (
      <EmptyState
        picture={Shirt}
        title={t('chat.dress.nobody')}
        message={describeError(query.error)}
      >
        <Button
          look="secondary"
          label={t('chat.ended.action')}
          onPress={() => router.dismissTo('/messages')}
        />
      </EmptyState>
    );
  return <QueryView query={query}>{(id) => <Redirect href={`/thread/${id}`} />}</QueryView>;
}

/** Finds or starts this buyer's thread about a listing, then gives way to it. */
export default function DressThreadRoute(): ReactNode {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  return (
    <Screen title={t('chat.conversation')}>
      <WithAccount why="chat.signIn">
        {() => (
          <Page>
            <ToThread listingId={listingId} />
          </Page>
        )}
      </WithAccount>
    </Screen>
  );
}
