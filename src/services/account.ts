import { supabase } from '@/lib/supabase';
import { callFunction } from './callFunction';
import { dataOf } from './dataOf';

export async function deleteAccountOnServer(account: string): Promise<void> {
  await callFunction('delete-account', { account });
}

export async function replaceRsvpToken(): Promise<void> {
  await dataOf(supabase().rpc('reset_rsvp_links'));
}
