import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { taskForm, timeframeOn, TIMEFRAMES, timingOf } from '@/domain/checklist';
import { usePlanRows } from '@/hooks/usePlanRows';
import { useToday } from '@/hooks/useToday';
import { useZodForm } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { toast } from '@/store/feedback';
import { createRecords, deleteRecords, updateRecord } from '@/store/plan';
import type { Task, Wedding } from '@/types/plan';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DateField, SelectField } from '../ui/form/ChoiceFields';
import { FormScreen } from '../ui/form/FormScreen';
import { TextField } from '../ui/form/TextFields';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { TaskTick } from './TaskRow';

export function TaskForm({ wedding, task }: { wedding: Wedding; task?: Task }): ReactNode {
  const today = useToday();
  const tasks = usePlanRows('tasks');
  const dueNow = task ? timingOf(task, wedding).due : null;
  const initial = {
    title: task?.title ?? '',
    due: dueNow,
    timeframe: task?.timeframe ?? timeframeOn(today, wedding.date),
  };

  const form = useZodForm(taskForm, initial, async ({ due, ...fields }) => {
    const ownDate = { due_date: due, days_before: null };
    if (task) {
      await updateRecord('task', task.id, due === dueNow ? fields : { ...fields, ...ownDate });
    } else {
      const order = Math.max(0, ...tasks.map((other) => other.order)) + 1;
      await createRecords('task', [{ ...fields, ...ownDate, done: false, order }]);
      toast(t('checklist.added', { timeframe: t(`checklist.timeframes.${fields.timeframe}`) }));
    }
    goBack('/plan');
  });

  const remove = (id: string): void =>
    void form.finishWith(async () => {
      await deleteRecords('task', [id], t('checklist.deleted'));
      goBack('/plan');
    });

  return (
    <FormScreen
      form={form}
      title={t(task ? 'checklist.form.editTitle' : 'checklist.form.newTitle')}
      offlineMessage={t('shell.offlinePlanning')}
    >
      <TextField
        control={form.control}
        name="title"
        label={t('checklist.form.title')}
        autoFocus={!task}
        onSubmitEditing={form.submit}
      />
      {!!task?.tip && <Notice tint="accent" icon={Lightbulb} message={task.tip} />}
      <DateField
        control={form.control}
        name="due"
        label={t('checklist.form.due')}
        hint={
          typeof task?.days_before === 'number' ? t('checklist.form.followsWedding') : undefined
        }
        onPick={(day) => wedding.date && form.setValue('timeframe', timeframeOn(day, wedding.date))}
        optional
      />
      <SelectField
        control={form.control}
        name="timeframe"
        label={t('checklist.form.timeframe')}
        hint={t('checklist.form.timeframeHint')}
        options={TIMEFRAMES.map((value) => ({ value, label: t(`checklist.timeframes.${value}`) }))}
      />
      {task && (
        <>
          <Card>
            <Row
              title={t(task.done ? 'common.done' : 'checklist.markDone')}
              trailing={<TaskTick task={task} />}
              className="py-1 pr-1"
            />
          </Card>
          <Button
            look="danger"
            icon={Trash}
            label={t('checklist.delete')}
            onPress={() => remove(task.id)}
          />
        </>
      )}
    </FormScreen>
  );
}
