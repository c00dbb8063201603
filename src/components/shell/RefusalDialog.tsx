import type { ReactNode } from 'react';
import { describeError, t } from '@/i18n';
import { forgetRefusals, usePlan } from '@/store/plan';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

const MOST_LISTED = 5;

/** Says which changes the server rolled back, and why. */
export function RefusalDialog(): ReactNode {
  const refusals = usePlan((plan) => plan.refusals);
  if (refusals.length === 0) return null;

  const lines = refusals
    .slice(0, MOST_LISTED)
    .map(({ label, reason }) => (label ? `${label}: ` : '') + describeError(reason));
  if (refusals.length > MOST_LISTED)
    lines.push(t('shell.refused.more', { count: refusals.length - MOST_LISTED }));
  return (
    <Dialog
      title={t('shell.refused.title', { count: refusals.length })}
      message={lines.join('\n\n')}
      onClose={forgetRefusals}
    >
      <Button label={t('shell.refused.understood')} onPress={forgetRefusals} />
    </Dialog>
  );
}
