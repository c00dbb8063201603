import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { isProblem } from '@/domain/problem';
import { describeError, t } from '@/i18n';
import { forgetSharedFiles } from '@/lib/files';
import { keepQueriesOn, queryClient } from '@/lib/queryClient';
import { UserDisk } from '@/lib/userDisk';
import { deleteAccountOnServer } from '@/services/account';
import { changePassword, onSignInLost, signOutHere, type Identity } from '@/services/auth';
import { OUTBOX_FOLDER } from '@/sync/outbox';
import { clearCompare } from './compare';
import { requireOnline, watchConnection } from './connection';
import { useDevice } from './device';
import { attempt, confirm, dismissToast, toast } from './feedback';
import { startHeartbeat } from './heartbeat';
import { flushLanes, lanes } from './lanes';
import { closeMailing } from './mailing';
import { syncPlan, usePlan } from './plan';

let session: { disk: UserDisk; stops: (() => void)[] } | null = null;

/** Opens a user's stored data. Nothing here waits for the network. */
export async function beginSession(identity: Identity): Promise<void> {
  closeSession();
  const disk = new UserDisk(AsyncStorage, identity.id);
  await Promise.all(lanes.map((lane) => lane.open(disk)));
  session = { disk, stops: [keepQueriesOn(disk), startHeartbeat()] };
  useDevice.setState({ identity, welcomed: true });
  // What a visitor was shown may differ from what this user may see.
  void queryClient.invalidateQueries();
}

function closeSession(): void {
  session?.stops.forEach((stop) => stop());
  session = null;
  lanes.forEach((lane) => lane.close());
}

async function endSession(unsent: 'keep' | 'discard'): Promise<void> {
  if (!session) return;
  const { disk } = session;
  closeSession();
  await disk.wipe(unsent === 'keep' ? OUTBOX_FOLDER : undefined);
  await clearCompare();
  useDevice.setState({ identity: null, welcomed: false });
  queryClient.clear();
  closeMailing();
  signOutHere();
  forgetSharedFiles();
}

async function leaveDeletedAccount(): Promise<void> {
  if (!session) return;
  await endSession('discard');
  router.dismissTo('/');
  toast(describeError('account_deleted'));
}

export async function deleteAccount(): Promise<void> {
  requireOnline();
  const agreed = await confirm({
    title: t('profile.deletion.question'),
    message: t('profile.deletion.warning', { email: useDevice.getState().identity?.email ?? '' }),
    confirmLabel: t('profile.deletion.confirm'),
    cancelLabel: t('profile.deletion.keep'),
    destructive: true,
  });
  if (!agreed || !session) return;
  try {
    await deleteAccountOnServer(session.disk.userId);
  } catch (error) {
    // Only the reply may have been lost, which a sync finds out.
    const found: unknown = await syncPlan().catch((failure: unknown) => failure);
    if (!isProblem(found, 'account_deleted')) throw error;
  }
  await leaveDeletedAccount();
}

export async function setPassword(password: string): Promise<void> {
  requireOnline();
  await changePassword(password);
}

/** Sends what is waiting first, and asks before discarding any that remains. */
export async function signOut(): Promise<void> {
  dismissToast();
  await flushLanes();
  const count = (await session?.disk.list(OUTBOX_FOLDER))?.length ?? 0;
  const mayDiscard =
    count === 0 ||
    (await confirm({
      title: t('profile.unsentTitle', { count }),
      message: t('profile.unsentMessage'),
      confirmLabel: t('profile.discardAndSignOut'),
      cancelLabel: t('profile.staySignedIn'),
      destructive: true,
    }));
  if (mayDiscard) await endSession('discard');
}

/** Starts the app from what the device holds. Gives the function that stops it. */
export async function launch(): Promise<() => void> {
  await useDevice.persist.rehydrate();
  const { identity } = useDevice.getState();
  if (identity) await beginSession(identity);

  const stops = [
    closeSession,
    watchConnection(),
    onSignInLost(() => {
      if (session) toast(describeError('signed_out'));
      // Nobody chose this, so unsent work waits for the same user to sign in again.
      attempt(endSession('keep'));
    }),
    usePlan.subscribe(({ failure }) => {
      if (isProblem(failure, 'account_deleted')) attempt(leaveDeletedAccount());
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
