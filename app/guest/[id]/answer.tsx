import type { ReactNode } from 'react';
import { AnswerForm } from '@/components/guests/AnswerForm';
import { WithRecord } from '@/components/shell/WithRecord';
import { t } from '@/i18n';

export default function AnswerRoute(): ReactNode {
  return (
    <WithRecord table="guests" screenTitle={t('guests.answer.label')}>
      {(guest) => <AnswerForm guest={guest} />}
    </WithRecord>
  );
}
