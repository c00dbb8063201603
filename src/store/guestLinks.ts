import { setStringAsync } from 'expo-clipboard';
import { createURL } from 'expo-linking';
import { Linking, Share } from 'react-native';
import { haveRepliesClosed } from '@/domain/dates';
import { statusOf } from '@/domain/guests';
import { coupleName, rsvpUrl } from '@/domain/invitation';
import { whatsAppUrl } from '@/domain/phone';
import { isProblem, Problem } from '@/domain/problem';
import { t } from '@/i18n';
import { settings } from '@/lib/settings';
import type { Guest, Wedding } from '@/types/plan';
import { offerNotifications } from './attention';
import { confirm, toast } from './feedback';
import { mayInvite } from './mailing';
import { syncPlan, updateRecord, usePlan } from './plan';

/** The server makes each guest's key, so a new guest has no link until they have synced. */
async function linkFor(wedding: Wedding, guest: Guest): Promise<string> {
  if (!guest.link_key) {
    await syncPlan().catch((error: unknown) => {
      throw isProblem(error, 'offline') ? new Problem('link_not_ready') : error;
    });
  }
  const key = usePlan.getState().tables.guests?.[guest.id]?.link_key;
  if (!key) throw new Problem('record_missing');
  return rsvpUrl(settings.siteUrl || createURL('/'), { token: wedding.rsvp_token, key });
}

function wordsFor({ date }: Wedding): 'invitations' | 'invitations.closed' {
  return haveRepliesClosed(date, Date.now()) ? 'invitations.closed' : 'invitations';
}

export async function copyLink(wedding: Wedding, guest: Guest): Promise<void> {
  await setStringAsync(await linkFor(wedding, guest));
  toast(t(`${wordsFor(wedding)}.copied`));
}

async function openShareSheet(message: string): Promise<boolean> {
  // A browser answers with nothing when the user shares, and rejects when they cancel.
  return Share.share({ message }).then(
    (result?: { action: string }) => result?.action !== Share.dismissedAction,
    () => false,
  );
}

export async function shareLink(
  wedding: Wedding,
  guest: Guest,
  by: 'whatsApp' | 'shareSheet',
): Promise<void> {
  if (!(await mayInvite(wedding.date))) return;
  const link = await linkFor(wedding, guest);
  const message = t(`${wordsFor(wedding)}.shareText`, {
    guest: guest.name,
    couple: coupleName(wedding.partner_names),
    link,
  });
  if (by === 'whatsApp') await Linking.openURL(whatsAppUrl(guest.phone, message));
  else if (!(await openShareSheet(message))) return;

  if (statusOf(guest) !== 'notInvited') return;
  const agreed = await confirm({
    title: t('invitations.markInvited.title', { name: guest.name }),
    message: t('invitations.markInvited.message'),
    confirmLabel: t('invitations.markInvited.confirm'),
    cancelLabel: t('common.notNow'),
  });
  if (!agreed) return;
  await updateRecord('linkShared', guest.id, {});
  offerNotifications();
}
