import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AccountScreen } from '@/components/profile/AccountScreen';

export default function AccountLayout(): ReactNode {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <AccountScreen>{children}</AccountScreen>}
    />
  );
}
