import { dayOf } from '@/domain/dates';
import { statusOf } from '@/domain/guests';
import type { WeddingDetails } from '@/domain/wedding';
import { t } from '@/i18n';
import { createWedding } from '@/services/plan';
import type { Wedding } from '@/types/plan';
import { offerNotifications } from './attention';
import { requireOnline } from './connection';
import { confirm } from './feedback';
import { sendInvitations } from './mailing';
import { syncPlan, usePlan } from './plan';

const ON_THE_INVITATION = ['date', 'time', 'venue_text', 'parish'] as const;

export async function startWedding(details: WeddingDetails): Promise<void> {
  requireOnline();
  await createWedding(details, dayOf(Date.now()));
  await syncPlan();
  offerNotifications();
}

/** After a change to what the invitation says, offers to mail those who have had it. */
export async function offerToSendAgain(before: Wedding, after: WeddingDetails): Promise<void> {
  if (ON_THE_INVITATION.every((detail) => before[detail] === after[detail])) return;
  const told = Object.values(usePlan.getState().tables.guests ?? {}).filter(
    (guest) => guest.email && statusOf(guest) !== 'notInvited',
  );
  if (told.length === 0) return;

  const agreed = await confirm({
    title: t('invitations.changed.title'),
    message: t('invitations.changed.message', { count: told.length }),
    confirmLabel: t('invitations.sendAgain'),
    cancelLabel: t('common.notNow'),
  });
  if (agreed)
    await sendInvitations(
      told.map(({ id }) => id),
      after.date,
    );
}
