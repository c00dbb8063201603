import type { ReactNode } from 'react';
import { REPORT_REASONS, type Report } from '@/domain/reports';
import { useReportForm } from '@/hooks/safety/useReportForm';
import { t } from '@/i18n';
import { SegmentsField } from '../ui/form/ChoiceFields';
import { FormSheet } from '../ui/form/FormSheet';
import { TextField } from '../ui/form/TextFields';
import { Text } from '../ui/Text';

interface Props {
  kind: Report['kind'];
  targetId: string;
  onClose: () => void;
}

/** For a signed-in user: open it through `gate`. */
export function ReportSheet({ kind, targetId, onClose }: Props): ReactNode {
  const form = useReportForm({ kind, target: targetId }, onClose);

  return (
    <FormSheet
      form={form}
      title={t(`safety.report.title.${kind}`)}
      submitLabel={t('safety.report.send')}
      onClose={onClose}
    >
      <Text tone="muted">{t('safety.report.privacy')}</Text>
      <SegmentsField
        control={form.control}
        name="reason"
        label={t('safety.report.reason')}
        options={REPORT_REASONS.map((value) => ({
          value,
          label: t(`safety.report.reasons.${value}`),
        }))}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('safety.report.note')}
        optional
        multiline
      />
    </FormSheet>
  );
}
