import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContinueBrowsingButton } from '@/components/auth/AuthForm';
import { WelcomeSlides } from '@/components/auth/WelcomeSlides';
import { Button } from '@/components/ui/Button';
import { Page, TapsWhileInFront } from '@/components/ui/Screen';
import { t } from '@/i18n';

export default function WelcomeRoute(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Page className="max-w-[520px] gap-0 bg-surface p-0">
      <WelcomeSlides />
      <View className="gap-3 px-6 pt-2" style={{ paddingBottom: bottom + 24 }}>
        <TapsWhileInFront>
          <Button label={t('auth.signInWithEmail')} onPress={() => router.push('/sign-in')} />
          <ContinueBrowsingButton />
        </TapsWhileInFront>
      </View>
    </Page>
  );
}
