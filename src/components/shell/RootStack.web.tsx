import { Stack, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

function HiddenWhenCovered({ children }: { children: ReactNode }): ReactNode {
  const covered = !useIsFocused();
  return <View className={twJoin('flex-1 bg-background', covered && 'invisible')}>{children}</View>;
}

/**
 * Covered screens keep their layout, as they do on a phone. Under any other presentation they
 * lose it, and their lists must measure every row again on the way back.
 */
export function RootStack(): ReactNode {
  return (
    <Stack
      screenOptions={{ headerShown: false, presentation: 'transparentModal' }}
      screenLayout={({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>}
    />
  );
}
