import { z } from 'zod';
import { create } from 'zustand';
import type { ReadMark } from '@/domain/inbox';
import { queryClient } from '@/lib/queryClient';
import { serialised } from '@/lib/turns';
import type { UserDisk } from '@/lib/userDisk';
import { sendReadMark } from '@/services/notifications';
import { requireOnline } from './connection';
import type { Lane } from './lanes';

const KEY = 'readMarks';
const storedMarks = z.array(z.object({}));

/** What has been read here that the server has yet to hear of. The inbox shows it as read. */
export const useReadMarks = create<{ marks: ReadMark[] }>(() => ({ marks: [] }));

let disk: UserDisk | null = null;

async function keep(marks: ReadMark[]): Promise<void> {
  useReadMarks.setState({ marks });
  await disk?.setItem(KEY, JSON.stringify(marks));
}

const flush = serialised(async () => {
  const { marks } = useReadMarks.getState();
  if (marks.length === 0) return;
  requireOnline();
  await Promise.all(marks.map(sendReadMark));
  await queryClient.invalidateQueries({ queryKey: ['inbox'] });
  await keep(useReadMarks.getState().marks.filter((mark) => !marks.includes(mark)));
});

export function markRead(mark: ReadMark): void {
  // The heartbeat sends whatever this could not.
  void Promise.allSettled([keep([...useReadMarks.getState().marks, mark]), flush()]);
}

export const readMarksLane: Lane = {
  open: async (opened) => {
    disk = opened;
    // At worst, a few entries show as unread again.
    useReadMarks.setState({ marks: (await opened.getJson<ReadMark[]>(KEY, storedMarks)) ?? [] });
  },
  close: () => {
    disk = null;
    useReadMarks.setState({ marks: [] });
  },
  flush,
};
