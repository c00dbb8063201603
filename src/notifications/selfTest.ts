import { Problem } from '@/domain/problem';
import { fetchTestOutcome, queueTestPush, sendDuePushes } from '@/services/notifications';
import { requireOnline } from '@/store/connection';
import { syncPlan } from '@/store/plan';
import { adapter } from './adapter';
import { askPermission } from './permission';
import { forgetToken, reconcileRegistration } from './registration';

export const TEST_STEPS = ['permission', 'token', 'server', 'expo'] as const;
export type TestStep = (typeof TEST_STEPS)[number];

const OUTCOME_CHECKS = 25;
const BETWEEN_CHECKS_MS = 1000;

/** Throws if the server never got as far as Expo. */
async function didExpoTake(event: string): Promise<boolean> {
  for (let check = 0; check < OUTCOME_CHECKS; check++) {
    const { state, reason } = await fetchTestOutcome(event);
    if (state === 'sent' || state === 'delivered') return true;
    if (state === 'dropped') return false;
    if (state === 'skipped')
      throw new Problem(reason === 'switched_off' ? 'push_switched_off' : 'server');
    await new Promise((resume) => setTimeout(resume, BETWEEN_CHECKS_MS));
  }
  throw new Problem('timeout');
}

/** Sends this phone a push by the real route. If it throws, the last step begun is at fault. */
export async function sendTestPush(onStep: (step: TestStep) => void): Promise<void> {
  onStep('permission');
  const permission = await askPermission();
  if (permission !== 'granted')
    throw new Problem(permission === 'unsupported' ? 'push_unsupported' : 'push_not_permitted');

  onStep('token');
  requireOnline();
  const { token } = await adapter.fetchToken();

  onStep('server');
  forgetToken();
  await Promise.all([reconcileRegistration(), syncPlan()]);
  const event = await queueTestPush(token);
  await sendDuePushes();
  const taken = await didExpoTake(event);

  onStep('expo');
  if (!taken) throw new Problem('push_refused');
}
