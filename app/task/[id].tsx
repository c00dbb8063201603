import type { ReactNode } from 'react';
import { TaskForm } from '@/components/checklist/TaskForm';
import { WithRecord } from '@/components/shell/WithRecord';
import { t } from '@/i18n';

export default function TaskRoute(): ReactNode {
  return (
    <WithRecord table="tasks" screenTitle={t('checklist.form.editTitle')}>
      {(task, wedding) => <TaskForm wedding={wedding} task={task} />}
    </WithRecord>
  );
}
