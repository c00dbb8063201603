import { router } from 'expo-router';
import { t } from '@/i18n';
import { useDevice } from './device';
import { toast } from './feedback';
import { isStaff, planRows } from './plan';

type Need = 'account' | 'wedding';

let postponed: { need: Need; action: () => void } | null = null;

function isMet(need: Need): boolean {
  if (need === 'account') return useDevice.getState().identity !== null;
  return planRows('weddings').length > 0;
}

/** Does `action` now, or back on this screen once the user has signed in or set up a wedding. */
export function gate(need: Need, action: () => void): void {
  if (isMet(need)) return action();
  if (isStaff()) return toast(t('shell.start.staff'));
  postponed = { need, action };
  router.push(isMet('account') ? '/first-run' : '/sign-in');
}

/** For when the sign-in screens close, whether or not the user finished them. */
export function resumePostponed(): void {
  const resumed = postponed;
  postponed = null;
  if (resumed && isMet(resumed.need)) resumed.action();
}
