import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Day } from '@/domain/dates';
import { useInbox, type InboxFilter } from '@/hooks/notifications/useInbox';
import { useUnread, useUnreadCount } from '@/hooks/notifications/useUnread';
import { useNow } from '@/hooks/useToday';
import { t } from '@/i18n';
import type { InboxEntry } from '@/services/notifications';
import { dayOf } from '@/store/clock';
import { markRead } from '@/store/readMarks';
import type { Task } from '@/types/plan';
import { dayName } from '../chat/labels';
import { TextButton } from '../ui/Button';
import { CardSlice } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { MoreToLoad } from '../ui/MoreToLoad';
import { QueryView } from '../ui/QueryView';
import { Page } from '../ui/Screen';
import { GroupLabel } from '../ui/Section';
import { EntryRow, ReminderRow } from './InboxRows';
import { PermissionRow } from './PermissionRow';

type Line = { id: string; day: Day } & ({ entry: InboxEntry } | { task: Task });

function MarkAllRead(): ReactNode {
  const newest = useUnread().data?.newest[0];
  if (useUnreadCount() === 0 || !newest) return null;
  return (
    <TextButton
      label={t('notifications.inbox.markAllRead')}
      onPress={() => markRead({ up_to: newest.position })}
    />
  );
}

export function Inbox({ filter }: { filter: InboxFilter }): ReactNode {
  const { pages, entries, dueToday } = useInbox(filter);
  const query = { ...pages, data: entries };
  const nowMs = useNow();
  const today = dayOf(nowMs);
  const lines: Line[] = [
    ...dueToday.map((task) => ({ id: task.id, day: today, task })),
    ...(entries ?? []).map((entry) => ({
      id: entry.id,
      day: dayOf(entry.created_at),
      entry,
    })),
  ];

  if (lines.length === 0) {
    return (
      <Page>
        <PermissionRow />
        <QueryView query={query}>
          {() => (
            <EmptyState
              picture={filter === 'all' ? 'posy' : Bell}
              title={t(`notifications.inbox.empty.${filter}.title`)}
              message={t(`notifications.inbox.empty.${filter}.message`)}
            />
          )}
        </QueryView>
      </Page>
    );
  }
  return (
    <List
      data={lines}
      keyExtractor={({ id }) => id}
      getItemType={(line) => ('task' in line ? 'task' : 'entry')}
      contentContainerStyle={{ padding: 16, paddingTop: 4 }}
      onEndReached={pages.loadMore}
      ListHeaderComponent={<PermissionRow className="mt-2" />}
      renderItem={({ item: line, index }) => {
        const first = lines[index - 1]?.day !== line.day;
        return (
          <>
            {first && (
              <View className="min-h-12 justify-center">
                <GroupLabel label={dayName(line.day, today)}>
                  {index === 0 && filter === 'all' && <MarkAllRead />}
                </GroupLabel>
              </View>
            )}
            <CardSlice first={first} last={lines[index + 1]?.day !== line.day}>
              {'task' in line ? (
                <ReminderRow task={line.task} />
              ) : (
                <EntryRow entry={line.entry} nowMs={nowMs} />
              )}
            </CardSlice>
          </>
        );
      }}
      ListFooterComponentStyle={{ paddingTop: 12 }}
      ListFooterComponent={
        <QueryView query={query}>{() => <MoreToLoad query={pages} />}</QueryView>
      }
    />
  );
}
