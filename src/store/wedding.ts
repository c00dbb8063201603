import type { Day } from '@/domain/dates';
import { statusOf } from '@/domain/guests';
import type { WeddingDetails } from '@/domain/wedding';
import { t } from '@/i18n';
import { replaceRsvpToken } from '@/services/account';
import { createWedding } from '@/services/plan';
import type { Wedding } from '@/types/plan';
import { offerNotifications } from './attention';
import { dayOf } from './clock';
import { requireOnline } from './connection';
import { confirm, toast } from './feedback';
import { sendInvitations } from './mailing';
import { planRows, syncPlan, updateRecord } from './plan';

const ON_THE_INVITATION = ['date', 'time', 'venue_text', 'parish'] as const;

export async function startWedding(details: WeddingDetails): Promise<void> {
  requireOnline();
  await createWedding(details, dayOf(Date.now()));
  await syncPlan();
  offerNotifications();
}

export function saveWedding(before: Wedding, after: WeddingDetails): Promise<void> {
  const today = dayOf(Date.now());
  // No preset was due while there was no date, so none can be late on the day that one is chosen.
  const started_on = !before.date && today > before.started_on ? today : before.started_on;
  return updateRecord('wedding', before.id, { ...after, started_on });
}

/** Offers to mail those who have had an invitation. The send's report names any with no email. */
async function offerToMailInvited(date: Day | null, why: (count: number) => string): Promise<void> {
  const told = planRows('guests').filter((guest) => statusOf(guest) !== 'notInvited');
  if (told.length === 0) return;
  const withEmail = told.filter(({ email }) => email).length;
  const shareAgain = t('invitations.changed.shareAgain', { count: told.length - withEmail });
  if (withEmail === 0) return toast(shareAgain);

  const agreed = await confirm({
    title: t('invitations.changed.title'),
    message: withEmail < told.length ? `${why(withEmail)} ${shareAgain}` : why(withEmail),
    confirmLabel: t('invitations.sendAgain'),
    cancelLabel: t('common.notNow'),
  });
  if (agreed)
    await sendInvitations(
      told.map(({ id }) => id),
      date,
    );
}

export async function offerToSendAgain(before: Wedding, after: WeddingDetails): Promise<void> {
  if (ON_THE_INVITATION.every((detail) => before[detail] === after[detail])) return;
  await offerToMailInvited(after.date, (count) => t('invitations.changed.message', { count }));
}

/** Ends every link given out so far. Answers stay. */
export async function resetLinks({ date }: Wedding): Promise<void> {
  requireOnline();
  const agreed = await confirm({
    title: t('profile.links.question'),
    message: t('profile.links.message'),
    confirmLabel: t('profile.links.confirm'),
    destructive: true,
  });
  if (!agreed) return;
  await replaceRsvpToken();
  await syncPlan();
  toast(t('profile.links.done'));
  await offerToMailInvited(date, (count) => t('profile.links.sendAgain', { count }));
}
