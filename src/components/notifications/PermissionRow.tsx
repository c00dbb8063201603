import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { turnOnNotifications } from '@/notifications/permission';
import { usePermission } from '@/notifications/state';
import { attempt } from '@/store/feedback';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

/** Shown while this phone may not notify, with the way to let it. */
export function PermissionRow({ className }: { className?: string }): ReactNode {
  const { permission } = usePermission();
  if (permission !== 'askable' && permission !== 'blocked') return null;
  return (
    <Card className={className}>
      <Row
        icon={BellOff}
        tint="warning"
        title={t(`notifications.permission.${permission}.title`)}
        caption={t(`notifications.permission.${permission}.caption`)}
        onPress={() => attempt(turnOnNotifications())}
      />
    </Card>
  );
}
