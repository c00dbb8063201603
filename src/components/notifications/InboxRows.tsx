import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatTime } from '@/domain/dates';
import { isUnread } from '@/domain/inbox';
import { REMINDER_TIME } from '@/domain/reminders';
import { t } from '@/i18n';
import { routeOf } from '@/notifications/kinds';
import { settleTask } from '@/notifications/reminders';
import type { InboxEntry } from '@/services/notifications';
import { dayOf, formatTimeOf } from '@/store/clock';
import { attempt } from '@/store/feedback';
import { markRead, useReadMarks } from '@/store/readMarks';
import type { Task } from '@/types/plan';
import { Avatar } from '../ui/Avatar';
import { Chip } from '../ui/Chip';
import { Photo } from '../ui/Photo';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { KIND_ICONS } from './icons';

/** Today's entries say how old they are. Earlier ones, under their day's label, give the time. */
function ageOrTime(moment: string, nowMs: number): string {
  const thenMs = Date.parse(moment);
  if (dayOf(thenMs) < dayOf(nowMs)) return formatTimeOf(moment);
  const minutes = Math.floor((nowMs - thenMs) / 60_000);
  if (minutes < 1) return t('notifications.inbox.age.now');
  return minutes < 60
    ? t('notifications.inbox.age.minutes', { minutes })
    : t('notifications.inbox.age.hours', { hours: Math.floor(minutes / 60) });
}

function Picture({ entry, unread }: { entry: InboxEntry; unread: boolean }): ReactNode {
  const { kind, dress_photo: photo, declined } = entry;
  if (photo)
    return (
      <Photo
        bucket="dresses"
        path={photo}
        fallback="dress"
        className="h-[38px] w-[38px] rounded-xl"
      />
    );
  if (declined) return <Avatar icon={MailX} size={38} />;
  return (
    <Avatar
      icon={KIND_ICONS[kind]}
      tint={unread || kind === 'rsvp' ? 'accent' : 'neutral'}
      size={38}
    />
  );
}

export function EntryRow({ entry, nowMs }: { entry: InboxEntry; nowMs: number }): ReactNode {
  const unread = useReadMarks(({ marks }) => isUnread(entry, marks));
  const { id, kind, target_id: targetId, position } = entry;

  function open(): void {
    if (unread) markRead(targetId ? { target: targetId, up_to: position } : { event: id });
    router.navigate(routeOf({ kind, targetId }));
  }

  return (
    <Row
      leading={<Picture entry={entry} unread={unread} />}
      title={entry.title}
      caption={entry.body}
      captionLines={2}
      onPress={open}
      trailing={
        <View className="items-end gap-2">
          <Text variant="caption" maxFontSizeMultiplier={1.3}>
            {ageOrTime(entry.created_at, nowMs)}
          </Text>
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
        trailing={
          <Text variant="caption" maxFontSizeMultiplier={1.3}>
            {formatTime(REMINDER_TIME)}
          </Text>
        }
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
