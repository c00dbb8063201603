import { ENGINE_CLOCK } from './clocks';
import type { Day } from './dates';
import { optionalText } from './fields';

export const MAX_MESSAGE_LENGTH = 4000;

/** A message that carries a vendor's card needs no words. */
export const messageText = optionalText(MAX_MESSAGE_LENGTH);

export interface Thread {
  id: string;
  /** Who the reader is in it. A moderator is staff reading a thread that was reported. */
  part: 'couple' | 'assistant' | 'buyer' | 'seller' | 'moderator';
  other: { id: string; name: string } | null;
  muted: boolean;
  blocked: boolean;
  unread: number;
  waitingSince: string | null;
  last: { text: string; sentAt: string; mine: boolean } | null;
  dress: {
    id: string;
    title: string;
    standing: 'listed' | 'sold' | 'gone';
    /** Also null while a listed dress is back in review. */
    onSale: { size: string; priceJmd: number; photo: string } | null;
  } | null;
  wedding: { date: Day | null; parish: string; budgetJmd: number } | null;
}

export interface EndedThread {
  id: string;
  dressTitle: string;
  endedAt: string;
}

interface Written {
  id: string;
  text: string;
  vendorId: string | null;
  sentAt: string;
}

export interface Message extends Written {
  number: number;
  mine: boolean;
  senderName: string | null;
}

export interface UnsentMessage extends Written {
  threadId: string;
  /** Why the server will not take it. */
  refusal?: string;
}

export interface Conversation {
  thread: Thread;
  /** An unbroken run that ends at the newest. */
  messages: Message[];
}

/** Drops whatever lies before a gap, which paging then brings back in order. */
export function mergeMessages(known: Message[], fetched: Message[]): Message[] {
  if (fetched.length === 0) return known;
  const byNumber = new Map([...fetched, ...known].map((message) => [message.number, message]));
  const sorted = [...byNumber.values()].sort((a, b) => a.number - b.number);
  const newest = sorted.at(-1)?.number ?? 0;
  return sorted.filter(({ number }, index) => newest - number === sorted.length - 1 - index);
}

const KEPT = { threads: 10, messages: 40, characters: 20_000 };

/** The end of each of the latest conversations: little enough to keep on the device. */
export function recentHistory(conversations: Conversation[]): Conversation[] {
  const lastAt = ({ thread }: Conversation): number => Date.parse(thread.last?.sentAt ?? '') || 0;
  return [...conversations]
    .sort((a, b) => lastAt(b) - lastAt(a))
    .slice(0, KEPT.threads)
    .map(({ thread, messages }) => {
      let characters = 0;
      const newestFirst = messages.slice(-KEPT.messages).reverse();
      const kept = newestFirst.filter(({ text }) => (characters += text.length) <= KEPT.characters);
      return { thread, messages: kept.reverse() };
    });
}

export interface Line {
  message: Message | UnsentMessage;
  /** Given on a day's first message. */
  day: Day | null;
  /** The last of several sent together, which shows the time for them all. */
  endsRun: boolean;
}

const RUN_GAP_MS = 5 * 60_000;

function runsOn(message: Line['message'], next: Line['message'] | undefined): boolean {
  if (!next || !('number' in message) || !('number' in next)) return false;
  return (
    message.mine === next.mine &&
    message.senderName === next.senderName &&
    Date.parse(next.sentAt) - Date.parse(message.sentAt) < RUN_GAP_MS
  );
}

/** A message whose answer was lost is both stored and still waiting, and shows once. */
export function layOut(messages: Message[], unsent: UnsentMessage[], clock = ENGINE_CLOCK): Line[] {
  const stored = new Set(messages.map(({ id }) => id));
  const all = [...messages, ...unsent.filter(({ id }) => !stored.has(id))];
  let lastDay = '';
  return all.map((message, index) => {
    const day = clock.dayAt(Date.parse(message.sentAt));
    const startsDay = day > lastDay;
    if (startsDay) lastDay = day;
    return { message, day: startsDay ? day : null, endsRun: !runsOn(message, all[index + 1]) };
  });
}

/** How long an open thread waits before asking again: longer, the longer it has been quiet. */
export function pollDelayMs(quietForMs: number): number {
  return Math.min(Math.max(1500, Math.floor(quietForMs / 20_000) * 1000), 10_000);
}
