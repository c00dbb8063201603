import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Examples } from '@/components/notifications/Examples';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/Notice';
import { Poster } from '@/components/ui/Poster';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { turnOnNotifications } from '@/notifications/permission';
import { usePermission } from '@/notifications/state';

export default function AskRoute(): ReactNode {
  const state = usePermission().permission === 'blocked' ? 'blocked' : 'askable';
  const turningOn = useMutation({ mutationFn: turnOnNotifications, onSuccess: () => goBack() });
  return (
    <Poster
      actions={
        <>
          <FailureNotice error={turningOn.error} />
          <Button
            icon={Bell}
            label={t(`notifications.ask.${state}.action`)}
            busy={turningOn.isPending}
            onPress={() => turningOn.mutate()}
          />
          <Button look="quiet" label={t('common.notNow')} onPress={() => goBack()} />
        </>
      }
    >
      <Examples />
      <View className="-mt-7 gap-3 rounded-t-sheet bg-surface px-6 pb-6 pt-7">
        <Text variant="title" level={1} className="text-center">
          {t('notifications.ask.title')}
        </Text>
        <Text variant="large" tone="muted" className="text-center">
          {t(`notifications.ask.${state}.message`)}
        </Text>
      </View>
    </Poster>
  );
}
