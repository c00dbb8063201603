import { router } from 'expo-router';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { GroupLabel } from '../ui/Section';

export function StaffRows(): ReactNode {
  return (
    <>
      <GroupLabel label={t('profile.staff')} />
      <RowGroup>
        <Row
          icon={LayoutDashboard}
          tint="accent"
          title={t('staff.title')}
          onPress={() => router.push('/staff')}
        />
      </RowGroup>
    </>
  );
}
