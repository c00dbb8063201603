import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { z } from 'zod';
import { reportForm, type Report } from '@/domain/reports';
import { t } from '@/i18n';
import { fileReport } from '@/services/safety';
import { requireOnline } from '@/store/connection';
import { toast } from '@/store/feedback';
import { useZodForm } from '../useZodForm';

type Schema = typeof reportForm;

export function useReportForm(
  subject: Pick<Report, 'kind' | 'target'>,
  onSent: () => void,
): ReturnType<typeof useZodForm<z.input<Schema>, z.output<Schema>>> {
  const [id] = useState(randomUUID);
  return useZodForm(reportForm, { reason: '', note: '' }, async (answers) => {
    requireOnline();
    await fileReport({ id, ...subject, ...answers });
    onSent();
    toast(t('safety.report.sent'));
  });
}
