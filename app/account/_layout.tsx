import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { WithProfile } from '@/components/shell/WithAccount';
import { t } from '@/i18n';

export default function AccountLayout(): ReactNode {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <WithProfile screenTitle={t('profile.account')}>{() => children}</WithProfile>
      )}
    />
  );
}
