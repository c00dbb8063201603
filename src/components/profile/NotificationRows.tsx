import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { GroupLabel } from '../ui/Section';

export function NotificationRows(): ReactNode {
  return (
    <>
      <GroupLabel label={t('notifications.title')} />
      <RowGroup>
        <Row
          icon={Bell}
          title={t('notifications.settings.title')}
          caption={t('notifications.settings.summary')}
          onPress={() => router.push('/notifications/settings')}
        />
      </RowGroup>
    </>
  );
}
