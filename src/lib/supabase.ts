import AsyncStorage from '@react-native-async-storage/async-storage';
import { createClient, type SupabaseClient } from '@supabase/supabase-js';
import { AppState, Platform } from 'react-native';
import type { Database } from '@/types/database';
import { settings } from './settings';
import { timedFetch } from './timedFetch';

const SESSION_KEY = 'irie:session';

let client: SupabaseClient<Database> | undefined;

// In a browser the client watches the tab itself. On a phone it has to be told.
if (Platform.OS !== 'web') {
  AppState.addEventListener('change', (state) => {
    void (state === 'active' ? client?.auth.startAutoRefresh() : client?.auth.stopAutoRefresh());
  });
}

/** Made on first use, so that a build with no settings can still open and say so. */
export function supabase(): SupabaseClient<Database> {
  client ??= createClient<Database>(settings.supabaseUrl, settings.supabaseKey, {
    auth: { storage: AsyncStorage, storageKey: SESSION_KEY, detectSessionInUrl: false },
    // Queries and the outbox have their own retries.
    db: { retry: false },
    global: { fetch: timedFetch },
  });
  return client;
}

/** The client reports no session while it can't refresh one, so only storage can say. */
export async function hasStoredSession(): Promise<boolean> {
  const stored = await AsyncStorage.getItem(SESSION_KEY);
  try {
    return Boolean(JSON.parse(stored ?? 'null'));
  } catch {
    // A damaged session can never be refreshed.
    return false;
  }
}

/** Storage as the signed-in user, over another `fetch`. */
export function storageOver(transport: typeof fetch): SupabaseClient['storage'] {
  return createClient(settings.supabaseUrl, settings.supabaseKey, {
    accessToken: async () =>
      (await supabase().auth.getSession()).data.session?.access_token ?? null,
    global: { fetch: transport },
  }).storage;
}
