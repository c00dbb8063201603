import {
  createClient,
  type SupabaseClient,
  type WebSocketLikeConstructor,
} from '@supabase/supabase-js';
import postgres from 'postgres';
import WebSocket from 'ws';
import type { Database } from '@/types/database';

export type Client = SupabaseClient<Database>;

export function connectApi(url: string, key: string): Client {
  return createClient<Database>(url, key, {
    auth: { persistSession: false, autoRefreshToken: false },
    // Node 20 has no WebSocket of its own.
    realtime: { transport: WebSocket as WebSocketLikeConstructor },
  });
}

/** Past row-level security, so it refuses any database that isn't on this computer. */
export function connectLocalDatabase(dbUrl: string): postgres.Sql {
  const { hostname } = new URL(dbUrl);
  if (!['127.0.0.1', 'localhost', '[::1]'].includes(hostname)) {
    throw new Error(
      `Demo and test data go only into a local database, and ${hostname} is not one.`,
    );
  }
  return postgres(dbUrl, { max: 4, idle_timeout: 1, onnotice: () => undefined });
}
