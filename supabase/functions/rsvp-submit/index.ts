import { z } from 'zod';
import { inBackground } from '../_shared/background.ts';
import { serve } from '../_shared/http.ts';
import { MAX_DIETARY_LENGTH } from '../_shared/invitation.ts';
import { sendDuePushes } from '../_shared/pushes/send.ts';
import { rsvpLink } from '../_shared/rsvpLink.ts';
import { dataOf, service } from '../_shared/supabase.ts';

const reply = rsvpLink.extend({
  attending: z.boolean(),
  partyCount: z.int32().min(0).default(0),
  dietary: z.string().max(MAX_DIETARY_LENGTH).nullish(),
});

serve(reply, async ({ token, key, attending, partyCount, dietary }) => {
  const invitation = await dataOf(
    service.rpc('rsvp_submit', {
      token,
      key,
      is_attending: attending,
      party: partyCount,
      note: dietary ?? '',
    }),
  );
  inBackground(sendDuePushes());
  return invitation;
});
