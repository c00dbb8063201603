import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import type { Day } from '@/domain/dates';
import { t } from '@/i18n';
import { attempt } from '@/store/feedback';
import { updateRecord } from '@/store/plan';
import type { ScheduledTask, Task } from '@/types/plan';
import { CheckCircle } from '../ui/CheckCircle';
import { DateBlock } from '../ui/DateBlock';
import { Tag } from '../ui/Tag';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { TaskLink } from './TaskLink';

export function TaskTick({ task }: { task: Task }): ReactNode {
  return (
    <CheckCircle
      label={t('checklist.tick', { title: task.title })}
      checked={task.done}
      onChange={(done) => attempt(updateRecord('task', task.id, { done }))}
    />
  );
}

export function DueBlock({ due, today }: { due: Day; today: Day }): ReactNode {
  return <DateBlock day={due} tint={due > today ? 'accent' : 'warning'} />;
}

interface Props {
  task: ScheduledTask;
  today: Day;
}

/** One tick reschedules every task into a new object, so they are compared by their fields. */
function isSameRow(before: Props, after: Props): boolean {
  return before.today === after.today && shallow(before.task, after.task);
}

export const TaskRow = memo(function TaskRow({ task, today }: Props): ReactNode {
  const open = !task.done;
  return (
    <View>
      <View className="flex-row items-center gap-0.5 pl-1">
        <TaskTick task={task} />
        <Tap
          onPress={() => router.push(`/task/${task.id}`)}
          className="flex-1 flex-row items-center gap-3 py-2.5 pr-3.5"
        >
          <View className="flex-1">
            <Text
              variant={open ? 'strong' : 'body'}
              tone={open ? 'ink' : 'muted'}
              className={open ? '' : 'line-through'}
            >
              {task.title}
            </Text>
            {open && !!task.tip && <Text variant="caption">{task.tip}</Text>}
          </View>
          {open && task.catchUp && <Tag tint="warning" label={t('checklist.catchUp')} />}
          {open && !!task.due && <DueBlock due={task.due} today={today} />}
        </Tap>
      </View>
      {open && <TaskLink link={task.link} className="-mt-5 ml-[50px] self-start" />}
    </View>
  );
}, isSameRow);
