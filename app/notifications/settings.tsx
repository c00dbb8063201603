import type { ReactNode } from 'react';
import { Settings } from '@/components/notifications/Settings';
import { WithAccount } from '@/components/shell/WithAccount';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

export default function NotificationSettingsRoute(): ReactNode {
  return (
    <Screen title={t('notifications.settings.title')} offlineMessage={t('shell.offlinePlanning')}>
      <WithAccount>{(profile) => <Settings profile={profile} />}</WithAccount>
    </Screen>
  );
}
