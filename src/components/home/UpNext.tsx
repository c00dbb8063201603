import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { upNext } from '@/domain/checklist';
import { daysBetween, formatDay, type Day } from '@/domain/dates';
import { useSchedule } from '@/hooks/checklist/useSchedule';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { DueBlock, TaskTick } from '../checklist/TaskRow';
import { Avatar } from '../ui/Avatar';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

function describeDue(due: Day, today: Day): string {
  const days = daysBetween(today, due);
  if (days < 0) return t('checklist.due.late', { count: -days });
  if (days < 2) return t(days === 0 ? 'checklist.due.today' : 'checklist.due.tomorrow');
  return days < 7 ? formatDay(due, 'weekday') : t('checklist.due.inDays', { count: days });
}

export function UpNext(): ReactNode {
  const tasks = upNext(useSchedule(), 3);
  const today = useToday();
  return (
    <Section title={t('home.upNext')} onSeeAll={() => router.navigate('/plan?tool=checklist')}>
      <RowGroup>
        {tasks.length === 0 && <Row icon={PartyPopper} tint="accent" title={t('home.allDone')} />}
        {tasks.map((task) => (
          <View key={task.id} className="flex-row items-center pr-1">
            <Row
              className="flex-1 pr-1"
              leading={
                task.due ? (
                  <DueBlock due={task.due} today={today} />
                ) : (
                  <Avatar icon={ListChecks} size={44} />
                )
              }
              title={task.title}
              caption={task.due ? describeDue(task.due, today) : task.tip}
              trailing={null}
              onPress={() => router.push(`/task/${task.id}`)}
            />
            <TaskTick task={task} />
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}
