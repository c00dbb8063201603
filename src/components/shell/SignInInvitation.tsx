import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export interface SignInReason {
  /** The words that say what an account is for here. */
  why?: 'profile.visitor' | 'chat.signIn';
}

export function SignInInvitation({ why = 'profile.visitor' }: SignInReason): ReactNode {
  return (
    <EmptyState picture="bouquet" title={t(`${why}.title`)} message={t(`${why}.message`)}>
      <Button label={t('auth.signInWithEmail')} onPress={() => router.push('/sign-in')} />
    </EmptyState>
  );
}
