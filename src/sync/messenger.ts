import { z } from 'zod';
import { mergeMessages, recentHistory, type Conversation, type UnsentMessage } from '@/domain/chat';
import { Problem } from '@/domain/problem';
import { serialised } from '@/lib/turns';
import type { UserDisk } from '@/lib/userDisk';
import { Outbox } from './outbox';

const HISTORY_KEY = 'conversations';

/** The answers that sending again would not change. Any other failure keeps the message waiting. */
const REFUSALS = [
  'thread_ended',
  'thread_blocked',
  'account_suspended',
  'vendor_gone',
  'message_empty',
  'invalid_input',
];

const storedMessage = z.object({
  id: z.string(),
  threadId: z.string(),
  text: z.string(),
  sentAt: z.string(),
});

const storedHistory = z.array(
  z.object({
    thread: z.object({ id: z.string() }),
    messages: z.array(z.object({ number: z.number() })),
  }),
);

export interface ChatView {
  /** By thread id. Null is a thread that has ended. */
  conversations: Record<string, Conversation | null>;
  unsent: UnsentMessage[];
}

interface Surroundings {
  disk: UserDisk;
  fetch: (id: string, range: { after?: number; before?: number }) => Promise<Conversation | null>;
  store: (sender: string, message: UnsentMessage, after: number) => Promise<Conversation>;
  onView: (view: ChatView) => void;
  onRefusal: (threadId: string) => void;
}

/** One device's conversations, and the messages on their way into them. */
export class Messenger {
  private conversations: ChatView['conversations'] = {};
  private readonly waiting: Outbox<UnsentMessage>;
  private readonly refused: Outbox<UnsentMessage>;

  constructor(private readonly world: Surroundings) {
    this.waiting = new Outbox(world.disk, 'messages', storedMessage);
    this.refused = new Outbox(world.disk, 'refused-messages', storedMessage);
  }

  get hasWaiting(): boolean {
    return this.waiting.entries.length > 0;
  }

  lastNumberIn(id: string): number {
    return this.conversations[id]?.messages.at(-1)?.number ?? 0;
  }

  /** Gives the number of unsent messages that were too damaged to read. */
  async load(): Promise<number> {
    const [history = [], damaged] = await Promise.all([
      this.world.disk.getJson<Conversation[]>(HISTORY_KEY, storedHistory),
      this.waiting.load(),
      this.refused.load(),
    ]);
    this.conversations = Object.fromEntries(history.map((kept) => [kept.thread.id, kept]));
    this.publish();
    return damaged;
  }

  async enqueue(message: UnsentMessage): Promise<void> {
    await this.waiting.add([message]);
    this.publish();
  }

  async requeueRefused(id: string): Promise<void> {
    const message = this.refused.entries.find((refused) => refused.id === id);
    if (message) await this.waiting.add([{ ...message, refusal: undefined }]);
    await this.discardRefused(id);
  }

  async discardRefused(id: string): Promise<void> {
    await this.refused.remove([id]);
    this.publish();
  }

  async fetchNewer(id: string): Promise<void> {
    await this.accept(id, await this.world.fetch(id, { after: this.lastNumberIn(id) }));
  }

  async fetchOlder(id: string): Promise<void> {
    const before = this.conversations[id]?.messages[0]?.number;
    await this.accept(id, await this.world.fetch(id, { before }));
  }

  /** Sends one at a time, oldest first. If it throws, the rest are still waiting. */
  readonly flush = serialised(async () => {
    for (const message of this.waiting.entries) {
      await this.deliver(message);
      await this.waiting.remove([message.id]);
      this.publish();
    }
  });

  private async deliver(message: UnsentMessage): Promise<void> {
    const { disk, store } = this.world;
    const { threadId } = message;
    try {
      await this.accept(threadId, await store(disk.userId, message, this.lastNumberIn(threadId)));
    } catch (error) {
      if (!(error instanceof Problem && REFUSALS.includes(error.code))) throw error;
      await this.refused.add([{ ...message, refusal: error.code }]);
      this.world.onRefusal(threadId);
    }
  }

  private async accept(id: string, fetched: Conversation | null): Promise<void> {
    const known = this.conversations[id];
    const isSame = JSON.stringify(known?.thread) === JSON.stringify(fetched?.thread);
    if (isSame && fetched?.messages.length === 0) return;

    const merged = fetched && {
      thread: fetched.thread,
      messages: mergeMessages(known?.messages ?? [], fetched.messages),
    };
    this.conversations = { ...this.conversations, [id]: merged };
    this.publish();
    const history = recentHistory(Object.values(this.conversations).filter((open) => !!open));
    // The server has all of it, so a full disk need not stop the conversation.
    await this.world.disk.setItem(HISTORY_KEY, JSON.stringify(history)).catch(() => undefined);
  }

  private publish(): void {
    // A message joins one queue before it leaves the other.
    const byId = new Map(
      [...this.refused.entries, ...this.waiting.entries].map((message) => [message.id, message]),
    );
    this.world.onView({ conversations: this.conversations, unsent: [...byId.values()] });
  }
}
