import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Examples } from '@/components/notifications/Examples';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { turnOnNotifications } from '@/notifications/permission';
import { usePermission } from '@/notifications/state';

export default function AskRoute(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const state = usePermission().permission === 'blocked' ? 'blocked' : 'askable';
  const turningOn = useMutation({ mutationFn: turnOnNotifications, onSuccess: () => goBack() });
  return (
    <Page className="max-w-[520px] gap-0 bg-surface p-0">
      <Examples />
      <View
        className="-mt-7 gap-3 rounded-t-sheet bg-surface px-6 pt-7"
        style={{ paddingBottom: bottom + 16 }}
      >
        <Text variant="title" level={1} className="text-center">
          {t('notifications.ask.title')}
        </Text>
        <Text variant="large" tone="muted" className="mb-6 text-center">
          {t(`notifications.ask.${state}.message`)}
        </Text>
        <FailureNotice error={turningOn.error} />
        <Button
          icon={Bell}
          label={t(`notifications.ask.${state}.action`)}
          busy={turningOn.isPending}
          onPress={() => turningOn.mutate()}
        />
        <Button look="quiet" label={t('common.notNow')} onPress={() => goBack()} />
      </View>
    </Page>
  );
}
