import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Shirt from 'lucide-react-native/icons/shirt';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { REPORT_QUEUES, type FiledReport, type ReportQueue } from '@/domain/moderation';
import { dotted } from '@/domain/text';
import { useReports } from '@/hooks/reports/useReports';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { timeOrDay } from '../chat/labels';
import { EmptyState } from '../ui/EmptyState';
import { PagedRows } from '../ui/PagedRows';
import { Row } from '../ui/Row';
import { Segments } from '../ui/Segments';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Toolbar } from '../ui/Toolbar';

const ICONS = { review: Star, listing: Shirt, thread: MessagesSquare };

function ReportRow({ report }: { report: FiledReport }): ReactNode {
  const today = useToday();
  const subject = report.kind === 'review' ? report.evidence.vendorName : report.evidence.title;
  return (
    <Row
      icon={ICONS[report.kind]}
      title={report.evidence.authorName}
      caption={dotted(t(`reports.kinds.${report.kind}`), subject)}
      captionLines={2}
      trailing={
        <View className="items-end gap-1">
          {report.status === 'open' ? (
            <Tag tint="warning" label={t(`safety.report.reasons.${report.reason}`)} />
          ) : (
            <Tag label={t(`reports.statuses.${report.status}`)} />
          )}
          <Text variant="caption" maxFontSizeMultiplier={1.3}>
            {timeOrDay(report.createdAt, today)}
          </Text>
        </View>
      }
      onPress={() => router.push(`/staff/reports/${report.id}`)}
    />
  );
}

export function ReportQueueList(): ReactNode {
  const [queue, setQueue] = useState<ReportQueue>('open');
  return (
    <>
      <Toolbar>
        <Segments
          label={t('reports.show')}
          options={REPORT_QUEUES.map((value) => ({
            value,
            label: t(`reports.queues.${value}.label`),
          }))}
          value={queue}
          onChange={setQueue}
        />
      </Toolbar>
      <PagedRows
        query={useReports(queue)}
        renderRow={(report) => <ReportRow report={report} />}
        empty={
          <EmptyState
            picture={ShieldCheck}
            title={t(`reports.queues.${queue}.emptyTitle`)}
            message={t(`reports.queues.${queue}.emptyMessage`)}
          />
        }
      />
    </>
  );
}
