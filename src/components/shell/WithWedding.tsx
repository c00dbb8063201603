import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useProfile, useWedding } from '@/hooks/usePlanRows';
import { t } from '@/i18n';
import { useDevice } from '@/store/device';
import type { Wedding } from '@/types/plan';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FirstPull } from './FirstPull';
import { StandIn, type StandInProps } from './StandIn';

function NoWedding(frame: StandInProps): ReactNode {
  const signedIn = useDevice((device) => device.identity !== null);
  const profile = useProfile();
  if (signedIn && !profile) return <FirstPull {...frame} />;

  const isStaff = profile?.role === 'staff';
  return (
    <StandIn {...frame}>
      <EmptyState
        picture="cake"
        title={t('shell.start.title')}
        message={t(isStaff ? 'shell.start.staff' : 'shell.start.message')}
      >
        {!isStaff && (
          <Button
            label={t(signedIn ? 'shell.start.setUp' : 'shell.start.signIn')}
            onPress={() => router.push(signedIn ? '/first-run' : '/sign-in')}
          />
        )}
      </EmptyState>
    </StandIn>
  );
}

interface Props extends StandInProps {
  children: (wedding: Wedding) => ReactNode;
}

/** Draws a planning tool, or else the step that leads to one. */
export function WithWedding({ screenTitle, children }: Props): ReactNode {
  const wedding = useWedding();
  return wedding ? children(wedding) : <NoWedding screenTitle={screenTitle} />;
}
