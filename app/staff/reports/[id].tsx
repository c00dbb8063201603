import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReportDetail, ReportGone } from '@/components/reports/ReportDetail';
import { WithFetched } from '@/components/shell/WithFetched';
import { useReport } from '@/hooks/reports/useReports';
import { t } from '@/i18n';

export default function ReportRoute(): ReactNode {
  const query = useReport(useLocalSearchParams<{ id: string }>().id);
  return (
    <WithFetched query={query} screenTitle={t('reports.detailTitle')} gone={<ReportGone />}>
      {(report) => <ReportDetail report={report} />}
    </WithFetched>
  );
}
