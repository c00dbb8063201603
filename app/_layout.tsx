import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { MailingSheet } from '@/components/guests/MailingSheet';
import { NotificationHost } from '@/components/notifications/NotificationHost';
import { MissingSettingsScreen } from '@/components/shell/DeadEnds';
import { RefusalDialog } from '@/components/shell/RefusalDialog';
import { RootStack } from '@/components/shell/RootStack';
import { useLaunch } from '@/hooks/useLaunch';
import { isConfigured } from '@/lib/settings';
import { AppProviders } from '@/providers/AppProviders';

export { CrashScreen as ErrorBoundary } from '@/components/shell/DeadEnds';

void preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const ready = useLaunch();
  if (!ready) return null;
  return (
    <AppProviders>
      {isConfigured ? <RootStack /> : <MissingSettingsScreen />}
      {isConfigured && <NotificationHost />}
      <MailingSheet />
      <RefusalDialog />
    </AppProviders>
  );
}
