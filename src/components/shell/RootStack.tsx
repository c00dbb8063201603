import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export function RootStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
