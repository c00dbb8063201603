import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { CACHE_PREFIX } from '@/lib/userDisk';
import type { Permission } from './types';

interface PushMemory {
  /** The screen that explains notifications has had its one showing. */
  asked: boolean;
  /** What the server may hold for this phone. It stays after a sign-out, until it is revoked. */
  registration: { userId: string; token: string; secret: string } | null;
  /** The latest taps acted on, since the system can report one again. */
  handledTaps: string[];
}

/** What belongs to the phone rather than to whoever is signed in. */
export const usePushMemory = create<PushMemory>()(
  persist((): PushMemory => ({ asked: false, registration: null, handledTaps: [] }), {
    name: `${CACHE_PREFIX}:push`,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Null until the system has answered. */
export const usePermission = create<{ permission: Permission | null }>(() => ({
  permission: null,
}));
