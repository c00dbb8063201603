import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import type { PersistOptions, StorageValue } from 'zustand/middleware';
import { describeError } from '@/i18n';
import { CACHE_PREFIX } from '@/lib/userDisk';
import { toast } from './feedback';

/** Options for `persist`. A store that can't be read or written says so, and works from memory. */
export function keptOnDevice<State>(name: string, shape: z.ZodObject): PersistOptions<State> {
  return {
    name: `${CACHE_PREFIX}:${name}`,
    skipHydration: true,
    storage: {
      getItem: async (key) => {
        try {
          const json = await AsyncStorage.getItem(key);
          if (json === null) return null;
          const stored = JSON.parse(json) as StorageValue<State>;
          shape.partial().parse(stored.state);
          return stored;
        } catch {
          toast(describeError('cache_damaged'));
          return null;
        }
      },
      setItem: (key, value) =>
        AsyncStorage.setItem(key, JSON.stringify(value)).catch(() =>
          toast(describeError('storage_full')),
        ),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
  };
}
