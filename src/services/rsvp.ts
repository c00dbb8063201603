import { FunctionsClient } from '@supabase/functions-js';
import type { Invitation, RsvpLink, RsvpReply } from '@/domain/invitation';
import { settings } from '@/lib/settings';
import { timedFetch } from '@/lib/timedFetch';
import { answerOf } from './answerOf';

/** A guest has no account, so their page is spared the rest of the Supabase client. */
function callAsGuest(name: string, body: object): Promise<Invitation> {
  const functions = new FunctionsClient(`${settings.supabaseUrl}/functions/v1`, {
    headers: { apikey: settings.supabaseKey },
    customFetch: timedFetch,
  });
  return answerOf(functions.invoke<Invitation>(name, { body }));
}

export function fetchInvitation(link: RsvpLink): Promise<Invitation> {
  return callAsGuest('rsvp-get', link);
}

export function submitReply(link: RsvpLink, reply: RsvpReply): Promise<Invitation> {
  return callAsGuest('rsvp-submit', { ...link, ...reply });
}
