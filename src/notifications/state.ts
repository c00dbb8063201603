import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptOnDevice } from '@/store/keptOnDevice';
import type { Permission } from './types';

const stored = z.object({
  /** The screen that explains notifications has had its one showing. */
  asked: z.boolean(),
  /** What the server may hold for this phone. It stays after a sign-out, until it is revoked. */
  registration: z.object({ userId: z.string(), token: z.string(), secret: z.string() }).nullable(),
  /** The latest taps acted on, since the system can report one again. */
  handledTaps: z.array(z.string()),
});

type PushMemory = z.infer<typeof stored>;

/** What belongs to the phone rather than to whoever is signed in. */
export const usePushMemory = create<PushMemory>()(
  persist(
    (): PushMemory => ({ asked: false, registration: null, handledTaps: [] }),
    keptOnDevice('push', stored),
  ),
);

/** Null until the system has answered. */
export const usePermission = create<{ permission: Permission | null }>(() => ({
  permission: null,
}));
