import type { ReactNode } from 'react';
import { Settings } from '@/components/notifications/Settings';
import { WithProfile } from '@/components/shell/WithAccount';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

export default function NotificationSettingsRoute(): ReactNode {
  return (
    <Screen title={t('notifications.settings.title')} offlineMessage={t('shell.offlinePlanning')}>
      <WithProfile>{(profile) => <Settings profile={profile} />}</WithProfile>
    </Screen>
  );
}
