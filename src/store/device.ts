import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Identity } from '@/services/auth';
import type { Scheme } from '@/theme/tokens';
import { keptOnDevice } from './keptOnDevice';

export type Appearance = Scheme | 'system';

interface Device {
  /** Who is signed in. Kept apart from the token, which may expire while the phone is offline. */
  identity: Identity | null;
  welcomed: boolean;
  appearance: Appearance;
}

const stored = z.object({
  identity: z.object({ id: z.string(), email: z.string() }).nullable(),
  welcomed: z.boolean(),
  appearance: z.enum(['light', 'dark', 'system']),
});

/** What the app needs before it can draw anything. */
export const useDevice = create<Device>()(
  persist(
    (): Device => ({ identity: null, welcomed: false, appearance: 'system' }),
    keptOnDevice('device', stored),
  ),
);
