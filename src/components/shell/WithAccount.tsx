import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useProfile } from '@/hooks/usePlanRows';
import { t } from '@/i18n';
import { useDevice } from '@/store/device';
import type { Profile } from '@/types/plan';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Screen';
import { FirstPull } from './WithWedding';

/** Draws what belongs to an account, or else the way to sign in. */
export function WithAccount({
  children,
}: {
  children: (profile: Profile) => ReactNode;
}): ReactNode {
  const signedIn = useDevice((device) => device.identity !== null);
  const profile = useProfile();
  if (profile) return children(profile);
  if (signedIn) return <FirstPull />;
  return (
    <Page>
      <EmptyState
        picture="posy"
        title={t('profile.visitor.title')}
        message={t('profile.visitor.message')}
      >
        <Button label={t('auth.signInWithEmail')} onPress={() => router.push('/sign-in')} />
      </EmptyState>
    </Page>
  );
}
