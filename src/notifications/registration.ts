import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';
import { serialised } from '@/lib/turns';
import { registerPushToken, revokePushToken } from '@/services/notifications';
import { requireOnline } from '@/store/connection';
import { useDevice } from '@/store/device';
import { adapter } from './adapter';
import { usePermission, usePushMemory } from './state';

/** The request rather than its answer, so that forgetting it also drops one under way. */
let address: ReturnType<typeof adapter.fetchToken> | null = null;
/** What the server has confirmed since launch, so that a repeat costs no request. */
let confirmed: string | null = null;

export function isRegistered(): boolean {
  return confirmed !== null;
}

export function forgetToken(): void {
  address = null;
  confirmed = null;
}

function wantedOwner(): string | undefined {
  const { permission } = usePermission.getState();
  return permission === 'granted' ? useDevice.getState().identity?.id : undefined;
}

async function revokeIfUnwanted(): Promise<void> {
  const { registration } = usePushMemory.getState();
  if (!registration || registration.userId === wantedOwner()) return;
  confirmed = null;
  requireOnline();
  await revokePushToken(registration.token, registration.secret);
  usePushMemory.setState({ registration: null });
}

async function register(userId: string): Promise<void> {
  requireOnline();
  address ??= adapter.fetchToken();
  const { token, project } = await address.catch((error: unknown) => {
    address = null;
    throw error;
  });
  const timeZone = getCalendars()[0].timeZone ?? 'America/Jamaica';
  const details = [userId, token, timeZone].join();
  if (details === confirmed || userId !== wantedOwner()) return;

  const earlier = usePushMemory.getState().registration;
  if (earlier && earlier.token !== token) await revokePushToken(earlier.token, earlier.secret);
  // Stored first: if the reply is lost, the token must still be revocable.
  const secret = earlier?.secret ?? randomUUID();
  usePushMemory.setState({ registration: { userId, token, secret } });
  await registerPushToken({ token, secret, project, platform: Platform.OS, time_zone: timeZone });
  confirmed = details;
}

/** Makes the server hold this phone's token for whoever is signed in, and for nobody else. */
export const reconcileRegistration = serialised(async () => {
  await revokeIfUnwanted();
  const userId = wantedOwner();
  if (userId) await register(userId);
});
