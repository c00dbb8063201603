import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TIMEFRAMES, type Timeframe } from '@/domain/checklist';
import { isDay, type Day } from '@/domain/dates';
import { useSchedule } from '@/hooks/checklist/useSchedule';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import type { ScheduledTask } from '@/types/plan';
import { TextButton } from '../ui/Button';
import { CardSlice, type Edges } from '../ui/Card';
import { List } from '../ui/List';
import { Meter } from '../ui/Meter';
import { GroupLabel } from '../ui/Section';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { TaskRow } from './TaskRow';
import { WeekStrip } from './WeekStrip';

type Group = { timeframe: Timeframe; tasks: ScheduledTask[] };
type Line = Group | (Edges & { task: ScheduledTask });

function linesOf(schedule: ScheduledTask[], hideDone: boolean, day: Day | undefined): Line[] {
  return TIMEFRAMES.flatMap((timeframe): Line[] => {
    const tasks = schedule.filter((task) => task.timeframe === timeframe);
    const shown = tasks.filter((task) => (day ? task.due === day : !(hideDone && task.done)));
    if (day && shown.length === 0) return [];
    return [
      { timeframe, tasks },
      ...shown.map((task, index) => ({
        task,
        first: index === 0,
        last: index === shown.length - 1,
      })),
    ];
  });
}

function GroupHeading({ timeframe, tasks }: Group): ReactNode {
  return (
    <View className="py-2.5">
      <GroupLabel label={t(`checklist.timeframes.${timeframe}`)}>
        {tasks.length === 0 ? (
          <Text variant="caption">{t('checklist.noTasks')}</Text>
        ) : (
          tasks.every((task) => task.done) && (
            <Tag tint="accent" label={t('checklist.allDone', { count: tasks.length })} />
          )
        )}
      </GroupLabel>
    </View>
  );
}

export function Checklist(): ReactNode {
  const schedule = useSchedule();
  const today = useToday();
  const params = useLocalSearchParams<{ day?: string }>();
  const day = isDay(params.day) ? params.day : undefined;
  const [hideDone, setHideDone] = useState(false);
  const lines = useMemo(() => linesOf(schedule, hideDone, day), [schedule, hideDone, day]);
  const done = schedule.filter((task) => task.done).length;
  const chooseDay = (chosen: Day | undefined): void => router.setParams({ day: chosen });

  return (
    <List
      data={lines}
      keyExtractor={(line) => ('task' in line ? line.task.id : line.timeframe)}
      getItemType={(line) => ('task' in line ? 'task' : 'group')}
      renderItem={({ item: line }) =>
        'task' in line ? (
          <CardSlice first={line.first} last={line.last}>
            <TaskRow task={line.task} today={today} />
          </CardSlice>
        ) : (
          <GroupHeading {...line} />
        )
      }
      ListHeaderComponent={
        <View className="-mt-1 pb-1">
          <WeekStrip tasks={schedule} today={today} chosen={day} onChoose={chooseDay} />
          <View className="flex-row items-center justify-between gap-3">
            <Text variant="strong" className="shrink">
              {t('checklist.progress', { done, total: schedule.length })}
            </Text>
            {day ? (
              <TextButton label={t('checklist.showAll')} onPress={() => chooseDay(undefined)} />
            ) : (
              <TextButton
                label={t(hideDone ? 'checklist.showDone' : 'checklist.hideDone')}
                onPress={() => setHideDone(!hideDone)}
              />
            )}
          </View>
          <Meter total={schedule.length} parts={{ accent: done }} />
        </View>
      }
      ListEmptyComponent={
        <Text tone="muted" className="py-10 text-center">
          {t('checklist.nothingDue')}
        </Text>
      }
    />
  );
}
