import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { BaseProviders } from '@/providers/BaseProviders';
import { useDevice } from '@/store/device';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Screen';
import { Text } from '../ui/Text';

function DeadEnd(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <View className="flex-1 bg-background">
      <Page className="py-16">
        <EmptyState level={1} {...props} />
      </Page>
    </View>
  );
}

/** Brings its own theme, as the crash may have taken the app's down. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const appearance = useDevice((device) => device.appearance);
  return (
    <BaseProviders appearance={appearance}>
      <DeadEnd picture="cake" title={t('shell.crash.title')} message={t('shell.crash.message')}>
        <Button label={t('common.tryAgain')} onPress={() => void retry()} />
      </DeadEnd>
    </BaseProviders>
  );
}

export function UnknownLinkScreen(): ReactNode {
  return (
    <DeadEnd
      picture="beach"
      title={t('shell.unknownLink.title')}
      message={t('shell.unknownLink.message')}
    >
      <Button label={t('shell.unknownLink.action')} onPress={() => router.dismissTo('/')} />
    </DeadEnd>
  );
}

export function MissingSettingsScreen(): ReactNode {
  return (
    <DeadEnd
      picture="house"
      title={t('shell.missingSettings.title')}
      message={t('shell.missingSettings.message')}
    >
      <Card className="gap-1 p-4">
        <Text variant="mono" selectable>
          EXPO_PUBLIC_SUPABASE_URL
        </Text>
        <Text variant="mono" selectable>
          EXPO_PUBLIC_SUPABASE_ANON_KEY
        </Text>
      </Card>
    </DeadEnd>
  );
}
