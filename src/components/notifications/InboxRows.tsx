import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatTime } from '@/domain/dates';
import { isUnread } from '@/domain/inbox';
import { REMINDER_TIME } from '@/domain/reminders';
import { t } from '@/i18n';
import { routeOf } from '@/notifications/kinds';
import { settleTask } from '@/notifications/reminders';
import type { InboxEntry } from '@/services/notifications';
import { attempt } from '@/store/feedback';
import { markRead, useReadMarks } from '@/store/readMarks';
import type { Task } from '@/types/plan';
import { clockTime } from '../chat/labels';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { KIND_ICONS } from './icons';

export function EntryRow({ entry }: { entry: InboxEntry }): ReactNode {
  const unread = useReadMarks(({ marks }) => isUnread(entry, marks));
  const { id, kind, target_id: targetId, position } = entry;

  function open(): void {
    if (unread) markRead(targetId ? { target: targetId, up_to: position } : { event: id });
    router.navigate(routeOf({ kind, targetId }));
  }

  return (
    <Row
      icon={KIND_ICONS[kind]}
      tint={unread ? 'accent' : 'neutral'}
      title={entry.title}
      caption={entry.body}
      captionLines={2}
      onPress={open}
      trailing={
        <View className="items-end gap-2">
          <Text variant="caption">{clockTime(entry.created_at)}</Text>
          {unread && (
            <View
              role="img"
              aria-label={t('notifications.inbox.unread')}
              className="h-2 w-2 rounded-full bg-accent"
            />
          )}
        </View>
      }
    />
  );
}

export function ReminderRow({ task }: { task: Task }): ReactNode {
  return (
    <View>
      <Row
        icon={KIND_ICONS.task}
        tint="warning"
        title={task.title}
        caption={t('notifications.reminder.title', { count: 1 })}
        trailing={<Text variant="caption">{formatTime(REMINDER_TIME)}</Text>}
        onPress={() => router.navigate(routeOf({ kind: 'task', targetId: task.id }))}
        className="min-h-[52px] pb-0"
      />
      <View className="flex-row flex-wrap gap-x-2 pb-1.5 pl-16">
        {(['done', 'tomorrow'] as const).map((action) => (
          <Chip
            key={action}
            icon={action === 'done' ? Check : undefined}
            label={t(`notifications.actions.${action}`)}
            onPress={() => attempt(settleTask(task.id, action))}
          />
        ))}
      </View>
    </View>
  );
}
