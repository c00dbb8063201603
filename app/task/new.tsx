import type { ReactNode } from 'react';
import { TaskForm } from '@/components/checklist/TaskForm';
import { WithWedding } from '@/components/shell/WithWedding';
import { t } from '@/i18n';

export default function NewTaskRoute(): ReactNode {
  return (
    <WithWedding screenTitle={t('checklist.form.newTitle')}>
      {(wedding) => <TaskForm wedding={wedding} />}
    </WithWedding>
  );
}
