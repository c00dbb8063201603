import type { ReactNode } from 'react';
import { ReportQueueList } from '@/components/reports/ReportQueueList';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

export default function ReportsRoute(): ReactNode {
  return (
    <Screen title={t('reports.title')}>
      <ReportQueueList />
    </Screen>
  );
}
