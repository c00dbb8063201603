/** Says which entries have been read. Each part that is given narrows it. */
export interface ReadMark {
  event?: string;
  target?: string;
  up_to?: number;
}

interface Entry {
  id: string;
  target_id: string | null;
  position: number;
  read_at: string | null;
}

/** `marks` are those made on this device that the server has yet to hear of. */
export function isUnread(entry: Entry, marks: ReadMark[]): boolean {
  const covers = ({ event, target, up_to = Infinity }: ReadMark): boolean =>
    (!event || event === entry.id) &&
    (!target || target === entry.target_id) &&
    entry.position <= up_to;
  return entry.read_at === null && !marks.some(covers);
}
