import { PUSH_KINDS, type PushKind } from '@/domain/push';
import { keptOffline } from '@/lib/queryClient';
import { fetchInbox, type InboxEntry } from '@/services/notifications';
import type { ScheduledTask } from '@/types/plan';
import { useSchedule } from '../checklist/useSchedule';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { useToday } from '../useToday';

export const INBOX_FILTERS = ['all', 'rsvps', 'messages', 'tasks'] as const;
export type InboxFilter = (typeof INBOX_FILTERS)[number];

const KINDS: Record<InboxFilter, PushKind[]> = {
  all: Object.keys(PUSH_KINDS) as PushKind[],
  rsvps: ['rsvp'],
  messages: ['chat', 'dress'],
  tasks: [],
};

const PAGE_SIZE = 30;

function usePages(filter: InboxFilter): PagedQuery<InboxEntry> {
  return usePagedQuery<InboxEntry>(
    ['inbox', 'entries', filter],
    async (page) => (filter === 'tasks' ? [] : fetchInbox(KINDS[filter], page)),
    PAGE_SIZE,
    filter === 'all' ? keptOffline : undefined,
  );
}

interface Inbox {
  pages: PagedQuery<InboxEntry>;
  /** Undefined until there is something to show. */
  entries: InboxEntry[] | undefined;
  dueToday: ScheduledTask[];
}

export function useInbox(filter: InboxFilter): Inbox {
  const everything = usePages('all').data;
  const pages = usePages(filter);
  const schedule = useSchedule();
  const today = useToday();
  // A filter draws at once, and offline, from what is already here.
  const atHand = everything?.filter(({ kind }) => KINDS[filter].includes(kind));
  const showsTasks = filter === 'all' || filter === 'tasks';
  return {
    pages,
    entries: filter === 'tasks' ? [] : (pages.data ?? (atHand?.length ? atHand : undefined)),
    dueToday: showsTasks ? schedule.filter(({ due, done }) => due === today && !done) : [],
  };
}
