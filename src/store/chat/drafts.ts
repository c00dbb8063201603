import { z } from 'zod';
import { serialised } from '@/lib/turns';
import type { UserDisk } from '@/lib/userDisk';

export interface DraftContents {
  text: string;
  vendorId: string | null;
}

type Drafts = [threadId: string, contents: DraftContents][];

const KEY = 'drafts';
const MOST_KEPT = 50;

const storedDrafts = z.array(z.tuple([z.string(), z.object({ text: z.string() })]));

let disk: UserDisk | null = null;
let newestFirst: Drafts = [];

// Not on a timer, or a restart just after sending would bring the message back to be sent again.
const save = serialised(async () => disk?.setItem(KEY, JSON.stringify(newestFirst)));

export function draftIn(threadId: string): DraftContents | undefined {
  return newestFirst.find(([id]) => id === threadId)?.[1];
}

export function keepDraft(threadId: string, contents: DraftContents): void {
  const others = newestFirst.filter(([id]) => id !== threadId);
  newestFirst = contents.text ? [[threadId, contents], ...others.slice(0, MOST_KEPT - 1)] : others;
  // The text is still on screen, and sending it reports a full disk.
  save().catch(() => undefined);
}

export async function openDrafts(opened: UserDisk): Promise<void> {
  newestFirst = (await opened.getJson<Drafts>(KEY, storedDrafts)) ?? [];
  disk = opened;
}

export function closeDrafts(): void {
  disk = null;
  newestFirst = [];
}
