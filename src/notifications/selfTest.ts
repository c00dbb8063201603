import { Problem } from '@/domain/problem';
import { callFunction } from '@/services/api';
import { fetchTestOutcome, queueTestPush } from '@/services/notifications';
import { requireOnline } from '@/store/connection';
import { syncPlan } from '@/store/plan';
import { adapter } from './adapter';
import { askPermission } from './permission';
import { forgetToken, reconcileRegistration } from './registration';

export const TEST_STEPS = ['permission', 'token', 'server', 'expo'] as const;
export type TestStep = (typeof TEST_STEPS)[number];

const OUTCOME_CHECKS = 25;
const BETWEEN_CHECKS_MS = 1000;

async function awaitHandover(event: string): Promise<void> {
  for (let check = 0; check < OUTCOME_CHECKS; check++) {
    const { state, reason } = await fetchTestOutcome(event);
    if (state === 'sent' || state === 'delivered') return;
    if (reason === 'switched_off') throw new Problem('push_switched_off');
    if (state === 'skipped' || state === 'dropped') break;
    await new Promise((resume) => setTimeout(resume, BETWEEN_CHECKS_MS));
  }
  throw new Problem('push_refused');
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
  await callFunction('push-send', {});

  onStep('expo');
  await awaitHandover(event);
}
