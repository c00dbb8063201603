import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { CACHE_PREFIX } from '@/lib/userDisk';
import type { Identity } from '@/services/auth';
import type { Scheme } from '@/theme/tokens';

export type Appearance = Scheme | 'system';

interface Device {
  /** Who is signed in. Kept apart from the token, which may expire while the phone is offline. */
  identity: Identity | null;
  welcomed: boolean;
  appearance: Appearance;
}

/** What the app needs before it can draw anything. */
export const useDevice = create<Device>()(
  persist((): Device => ({ identity: null, welcomed: false, appearance: 'system' }), {
    name: `${CACHE_PREFIX}:device`,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
