import type { ReactNode } from 'react';
import { useProfile } from '@/hooks/usePlanRows';
import { t } from '@/i18n';
import { WithAccount } from '../shell/WithAccount';
import { Screen } from '../ui/Screen';

/** Draws a whole screen that belongs to an account, or else the way to sign in. */
export function AccountScreen({ children }: { children: ReactNode }): ReactNode {
  if (useProfile()) return children;
  return (
    <Screen title={t('profile.account')}>
      <WithAccount>{() => null}</WithAccount>
    </Screen>
  );
}
