import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { isUnread } from '@/domain/inbox';
import { keptOffline } from '@/lib/queryClient';
import { fetchUnread, type Unread } from '@/services/notifications';
import { useDevice } from '@/store/device';
import { useReadMarks } from '@/store/readMarks';

export function useUnread(): UseQueryResult<Unread> {
  const userId = useDevice((device) => device.identity?.id);
  return useQuery({
    queryKey: ['inbox', 'unread', userId],
    queryFn: fetchUnread,
    enabled: userId !== undefined,
    ...keptOffline,
  });
}

export function useUnreadCount(): number {
  const { total = 0, newest = [] } = useUnread().data ?? {};
  const { marks } = useReadMarks();
  const listed = newest.filter((entry) => isUnread(entry, marks)).length;
  const allMarked = marks.some(({ event, target }) => !event && !target);
  return listed + (allMarked ? 0 : total - newest.length);
}
