import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { haveRepliesClosed, type Day } from '@/domain/dates';
import { statusOf } from '@/domain/guests';
import { MAX_INVITATIONS_PER_SEND } from '@/domain/invitation';
import { t } from '@/i18n';
import { mailInvitations, type MailResult } from '@/services/invitations';
import type { Guest } from '@/types/plan';
import { offerNotifications } from './attention';
import { useDevice } from './device';
import { attempt, confirm } from './feedback';
import { checkForChanges } from './heartbeat';
import { syncPlan } from './plan';

const PAUSE_BETWEEN_CALLS_MS = 1000;

export interface Mailing {
  sendId: string;
  guestIds: string[];
  results: MailResult[];
  running: boolean;
  failure: unknown;
}

/** The send of invitations that is under way, or whose report is still open. */
export const useMailing = create<{ mailing: Mailing | null }>(() => ({ mailing: null }));

function isSettled({ outcome }: MailResult): boolean {
  return outcome !== 'queued' && outcome !== 'sending';
}

/** Safe to repeat: under one send id, the server mails each guest once. */
export async function runMailing({
  sendId,
  guestIds,
}: Pick<Mailing, 'sendId' | 'guestIds'>): Promise<void> {
  const settled = new Map<string, MailResult>();
  const sender = useDevice.getState().identity?.id;
  function report(running: boolean, failure: unknown = null): void {
    // Whoever signs in next must not be shown it.
    if (useDevice.getState().identity?.id !== sender) return;
    useMailing.setState({
      mailing: { sendId, guestIds, results: [...settled.values()], running, failure },
    });
  }

  try {
    report(true);
    await syncPlan();
    for (let start = 0; start < guestIds.length;) {
      const results = await mailInvitations(
        sendId,
        guestIds.slice(start, start + MAX_INVITATIONS_PER_SEND),
      );
      for (const result of results.filter(isSettled)) settled.set(result.guest_id, result);
      report(true);
      if (results.every(isSettled)) start += MAX_INVITATIONS_PER_SEND;
      else await new Promise((resume) => setTimeout(resume, PAUSE_BETWEEN_CALLS_MS));
    }
    report(false);
    offerNotifications();
  } catch (failure) {
    report(false, failure);
  }
  await checkForChanges();
}

/** Asks first if guests could no longer reply. */
export async function mayInvite(weddingDate: Day | null): Promise<boolean> {
  return (
    !haveRepliesClosed(weddingDate, Date.now()) ||
    confirm({
      title: t('invitations.closed.title'),
      message: t('invitations.closed.message'),
      confirmLabel: t('invitations.closed.confirm'),
    })
  );
}

export async function sendInvitations(guestIds: string[], weddingDate: Day | null): Promise<void> {
  if ((await mayInvite(weddingDate)) && !useMailing.getState().mailing?.running)
    await runMailing({ sendId: randomUUID(), guestIds });
}

/** A selection can take in guests who were invited before, and whom a filter now hides. */
export async function inviteSelected(selected: Guest[], weddingDate: Day | null): Promise<void> {
  const mail = (guests: Guest[]): Promise<void> =>
    sendInvitations(
      guests.map(({ id }) => id),
      weddingDate,
    );
  const uninvited = selected.filter((guest) => statusOf(guest) === 'notInvited');
  if (uninvited.length === selected.length) return mail(selected);

  const isMixed = uninvited.length > 0;
  const agreed = await confirm({
    title: t('invitations.repeat.title'),
    message: t('invitations.repeat.message', { count: selected.length - uninvited.length }),
    confirmLabel: isMixed
      ? t('invitations.repeat.onlyNew', { count: uninvited.length })
      : t('invitations.sendAgain'),
    alternative: isMixed && {
      label: t('invitations.repeat.all'),
      onPress: () => attempt(mail(selected)),
    },
  });
  if (agreed) await mail(isMixed ? uninvited : selected);
}

export function closeMailing(): void {
  useMailing.setState({ mailing: null });
}
