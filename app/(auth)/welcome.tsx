import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ContinueBrowsingButton } from '@/components/auth/AuthForm';
import { WelcomeSlides } from '@/components/auth/WelcomeSlides';
import { Button } from '@/components/ui/Button';
import { Poster } from '@/components/ui/Poster';
import { t } from '@/i18n';

export default function WelcomeRoute(): ReactNode {
  return (
    <Poster
      actions={
        <>
          <Button label={t('auth.signInWithEmail')} onPress={() => router.push('/sign-in')} />
          <ContinueBrowsingButton />
        </>
      }
    >
      <WelcomeSlides />
    </Poster>
  );
}
