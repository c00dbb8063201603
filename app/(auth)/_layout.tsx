import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useDevice } from '@/store/device';
import { resumePostponed } from '@/store/gate';

/** Signing in, by any of these screens, leaves only `first-run`, which decides what comes next. */
export default function AuthLayout(): ReactNode {
  const signedIn = useDevice((device) => device.identity !== null);
  useEffect(() => resumePostponed, []);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
        <Stack.Screen name="ask-code" />
        <Stack.Screen name="enter-code" />
        <Stack.Screen name="recover" />
      </Stack.Protected>
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="first-run" />
      </Stack.Protected>
    </Stack>
  );
}
