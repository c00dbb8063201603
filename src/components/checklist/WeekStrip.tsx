import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { formatDay, weekOf, type Day } from '@/domain/dates';
import { t } from '@/i18n';
import type { ScheduledTask } from '@/types/plan';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

interface Props {
  tasks: ScheduledTask[];
  today: Day;
  chosen: Day | undefined;
  onChoose: (day: Day | undefined) => void;
}

/** This week, with a dot on each day that has something due. Choosing a day shows only its tasks. */
export function WeekStrip({ tasks, today, chosen, onChoose }: Props): ReactNode {
  return (
    <View className="-mx-2.5 flex-row">
      {weekOf(chosen ?? today).map((day) => {
        const count = tasks.filter((task) => task.due === day && !task.done).length;
        const isChosen = day === chosen;
        const dot = day > today ? 'bg-accent' : 'bg-star';
        return (
          <Tap
            key={day}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={t('checklist.week.day', { day: formatDay(day, 'full'), count })}
            onPress={() => onChoose(isChosen ? undefined : day)}
            className="flex-1 items-center"
          >
            <View
              className={twJoin(
                'w-11 items-center rounded-full border py-2',
                day === today ? 'border-line' : 'border-transparent',
                isChosen ? 'bg-accent' : day === today && 'bg-surface',
              )}
            >
              <Text
                variant="label"
                tone={isChosen ? 'on-accent' : 'muted'}
                maxFontSizeMultiplier={1.4}
              >
                {formatDay(day, 'weekdayInitials')}
              </Text>
              <Text
                variant="mono"
                tone={isChosen ? 'on-accent' : 'ink'}
                maxFontSizeMultiplier={1.4}
                className="text-[16px] leading-[22px]"
              >
                {formatDay(day, 'dayOfMonth')}
              </Text>
              <View
                className={twJoin(
                  'mt-0.5 h-1.5 w-1.5 rounded-full',
                  count > 0 && (isChosen ? 'bg-on-accent' : dot),
                )}
              />
            </View>
          </Tap>
        );
      })}
    </View>
  );
}
