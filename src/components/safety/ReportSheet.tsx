import type { ReactNode } from 'react';
import { REPORT_REASONS, type Report } from '@/domain/reports';
import { useReportForm } from '@/hooks/safety/useReportForm';
import { t } from '@/i18n';
import { Button } from '../ui/Button';
import { SegmentsField } from '../ui/form/ChoiceFields';
import { mayDiscard } from '../ui/form/FormScreen';
import { TextField } from '../ui/form/TextFields';
import { FailureNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  kind: Report['kind'];
  targetId: string;
  onClose: () => void;
}

/** For a signed-in user: open it through `gate`. */
export function ReportSheet({ kind, targetId, onClose }: Props): ReactNode {
  const form = useReportForm({ kind, target: targetId }, onClose);

  async function leave(): Promise<void> {
    if (!form.getValues('note').trim() || (await mayDiscard())) onClose();
  }

  return (
    <Sheet title={t(`safety.report.title.${kind}`)} onClose={() => void leave()}>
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
      <FailureNotice error={form.failure} />
      <Button label={t('safety.report.send')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
