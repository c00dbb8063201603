import AsyncStorage from '@react-native-async-storage/async-storage';
import { createClient, type SupabaseClient } from '@supabase/supabase-js';
import type { Database } from '@/types/database';
import { settings } from './settings';
import { timedFetch } from './timedFetch';

let client: SupabaseClient<Database> | undefined;

/** Made on first use, so that a build with no settings can still open and say so. */
export function supabase(): SupabaseClient<Database> {
  client ??= createClient<Database>(settings.supabaseUrl, settings.supabaseKey, {
    auth: { storage: AsyncStorage, storageKey: 'irie:session', detectSessionInUrl: false },
    // Queries and the outbox have their own retries.
    db: { retry: false },
    global: { fetch: timedFetch },
  });
  return client;
}
