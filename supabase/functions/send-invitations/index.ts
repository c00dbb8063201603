import nodemailer from 'nodemailer';
import { z } from 'zod';
import { serve } from '../_shared/http.ts';
import { MAX_INVITATIONS_PER_SEND } from '../_shared/invitation.ts';
import { setting } from '../_shared/settings.ts';
import { dataOf, requireUser, service } from '../_shared/supabase.ts';
import { composeInvitation } from './mail.ts';

const CONNECTIONS = 5;
const SMTP_TIMEOUT_MS = 10_000;
// Guests not reached by then stay queued, and the app's next call carries on with them.
const TIME_BUDGET_MS = 15_000;

const input = z.object({
  sendId: z.uuid().default(() => crypto.randomUUID()),
  guestIds: z.array(z.uuid()).min(1).max(MAX_INVITATIONS_PER_SEND),
});

serve(input, async ({ sendId, guestIds }, request) => {
  const couple = await requireUser(request);
  const smtp = nodemailer.createTransport({
    url: setting('SMTP_URL'),
    pool: true,
    maxConnections: CONNECTIONS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const wedding = await dataOf(
    service
      .rpc('queue_invitations', { owner: couple.id, send: sendId, guest_ids: guestIds })
      .single(),
  );
  const send = { wedding: wedding.id, send: sendId };
  const deadline = Date.now() + TIME_BUDGET_MS;

  async function mailQueuedGuests(): Promise<void> {
    while (Date.now() < deadline) {
      const [guest] = await dataOf(service.rpc('claim_invitation', send));
      if (!guest) return;
      const sent = await smtp
        .sendMail({ ...composeInvitation(wedding, guest), replyTo: couple.email })
        .then(
          () => true,
          (error: Error) => {
            console.warn(`An invitation was not sent: ${error.message}`);
            return false;
          },
        );
      await dataOf(service.rpc('record_invitation', { ...send, guest: guest.id, sent }));
    }
  }

  try {
    await Promise.all(Array.from({ length: CONNECTIONS }, mailQueuedGuests));
  } finally {
    smtp.close();
  }
  return dataOf(service.rpc('invitation_report', send));
});
