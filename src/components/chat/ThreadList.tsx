import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { EndedThread, Thread } from '@/domain/chat';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { useToday } from '@/hooks/useToday';
import { CardSlice } from '../ui/Card';
import { List } from '../ui/List';
import { MoreToLoad } from '../ui/MoreToLoad';
import { QueryView } from '../ui/QueryView';
import { GroupLabel } from '../ui/Section';
import { ThreadRow } from './ThreadRow';

type Listed = Thread | EndedThread;

interface Props {
  query: PagedQuery<Listed>;
  /** The label over a thread. Neighbours that share one share a card. */
  groupOf: (thread: Listed) => string;
  header?: ReactElement;
  empty: ReactNode;
  selectedId?: string;
  onOpen: (id: string) => void;
}

export function ThreadList({
  query,
  groupOf,
  header,
  empty,
  selectedId,
  onOpen,
}: Props): ReactNode {
  const today = useToday();
  const threads = query.data ?? [];
  const groups = threads.map(groupOf);
  return (
    <List
      data={threads}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => {
        const group = groupOf(item);
        const first = groups[index - 1] !== group;
        return (
          <>
            {first && (
              <View className={index > 0 ? 'py-3' : 'pb-3'}>
                <GroupLabel label={group} />
              </View>
            )}
            <CardSlice first={first} last={groups[index + 1] !== group}>
              <ThreadRow
                thread={item}
                today={today}
                selected={item.id === selectedId}
                onOpen={onOpen}
              />
            </CardSlice>
          </>
        );
      }}
      onEndReached={query.loadMore}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      ListFooterComponent={<MoreToLoad query={query} />}
    />
  );
}
