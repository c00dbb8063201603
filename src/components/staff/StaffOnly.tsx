import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useProfile } from '@/hooks/usePlanRows';
import { t } from '@/i18n';
import { useDevice } from '@/store/device';
import { FirstPull } from '../shell/FirstPull';
import { StandIn } from '../shell/StandIn';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** A courtesy: it is the database that keeps staff's data from everyone else. */
export function StaffOnly({ children }: { children: ReactNode }): ReactNode {
  const signedIn = useDevice((device) => device.identity !== null);
  const profile = useProfile();
  if (profile?.role === 'staff') return children;
  if (signedIn && !profile) return <FirstPull screenTitle={t('staff.title')} />;
  return (
    <StandIn screenTitle={t('staff.title')}>
      <EmptyState
        picture={Lock}
        title={t('staff.closed.title')}
        message={t('staff.closed.message')}
      >
        {signedIn ? (
          <Button label={t('staff.closed.home')} onPress={() => router.dismissTo('/')} />
        ) : (
          <Button label={t('staff.closed.signIn')} onPress={() => router.push('/sign-in')} />
        )}
      </EmptyState>
    </StandIn>
  );
}
