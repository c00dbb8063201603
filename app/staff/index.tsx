import type { ReactNode } from 'react';
import { StaffTools } from '@/components/staff/StaffTools';
import { Page, Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

export default function StaffRoute(): ReactNode {
  return (
    <Screen title={t('staff.title')}>
      <Page className="lg:max-w-wide">
        <StaffTools />
      </Page>
    </Screen>
  );
}
