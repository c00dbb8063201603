import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { useDevice } from '@/store/device';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Screen';

/** Draws a user's conversations, or else the way to sign in. */
export function WithAccount({ children }: { children: ReactNode }): ReactNode {
  if (useDevice((device) => device.identity !== null)) return children;
  return (
    <Page>
      <EmptyState
        picture="bouquet"
        title={t('chat.signIn.title')}
        message={t('chat.signIn.message')}
      >
        <Button label={t('chat.signIn.action')} onPress={() => router.push('/sign-in')} />
      </EmptyState>
    </Page>
  );
}
