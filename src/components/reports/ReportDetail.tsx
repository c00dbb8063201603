import { router, type Href } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FiledReport } from '@/domain/moderation';
import { t } from '@/i18n';
import { formatDayOf } from '@/store/clock';
import { Button, TextButton } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { Page, Screen } from '../ui/Screen';
import { GroupLabel } from '../ui/Section';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { ReportActions } from './ReportActions';
import { ReportedCopy } from './ReportedCopy';

/** Where the reported thing is now. Staff may read a private thread only while its report is open. */
function placeOf(report: FiledReport): Href | null {
  if (report.kind === 'thread')
    return report.status === 'open' ? `/thread/${report.targetId}` : null;
  if (report.takenDown !== false) return null;
  return report.kind === 'review'
    ? `/vendor/${report.evidence.vendorId}`
    : `/dress/${report.targetId}`;
}

function Standing({ kind, reason, status, takenDown, authorStopped }: FiledReport): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Tag tint="warning" label={t(`safety.report.reasons.${reason}`)} />
      <Tag label={t(`reports.statuses.${status}`)} />
      {kind !== 'thread' && takenDown && (
        <Tag tint="danger" label={t(`reports.takenDown.${kind}`)} />
      )}
      {kind !== 'thread' && takenDown === null && <Tag label={t(`reports.deleted.${kind}`)} />}
      {authorStopped && <Tag tint="danger" label={t('reports.authorStopped')} />}
      {authorStopped === null && <Tag label={t('reports.authorGone')} />}
    </View>
  );
}

export function ReportDetail({ report }: { report: FiledReport }): ReactNode {
  const place = placeOf(report);
  const day = formatDayOf(report.createdAt, 'shortWithYear');
  return (
    <Screen title={t('reports.detailTitle')}>
      <Page>
        <View className="gap-0.5">
          <Text variant="heading" level={2}>
            {t(`reports.headings.${report.kind}`, { name: report.evidence.authorName })}
          </Text>
          <Text variant="caption">
            {t('reports.reportedBy', { name: report.reporterName, day })}
          </Text>
        </View>
        <Standing {...report} />
        {!!report.note && <Notice icon={Flag} message={report.note} />}
        <GroupLabel label={t('reports.copy')} />
        <ReportedCopy report={report} />
        {place && (
          <TextButton
            label={t(`reports.open.${report.kind}`)}
            onPress={() => router.push(place)}
            className="self-center"
          />
        )}
      </Page>
      <ReportActions report={report} />
    </Screen>
  );
}

export function ReportGone(): ReactNode {
  return (
    <EmptyState picture={Flag} title={t('reports.gone.title')} message={t('reports.gone.message')}>
      <Button label={t('reports.gone.action')} onPress={() => router.dismissTo('/staff/reports')} />
    </EmptyState>
  );
}
