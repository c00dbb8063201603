import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useProfile, useWedding } from '@/hooks/usePlanRows';
import { t } from '@/i18n';
import { useConnection } from '@/store/connection';
import { useDevice } from '@/store/device';
import { attempt } from '@/store/feedback';
import { syncPlan, usePlan } from '@/store/plan';
import type { Wedding } from '@/types/plan';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LoadFailure } from '../ui/LoadFailure';
import { Page, Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';

/** For a device that is signed in but has yet to pull the plan. */
export function FirstPull(): ReactNode {
  const failure = usePlan((plan) => plan.failure);
  const online = useConnection((connection) => connection.online);
  return failure || !online ? (
    <LoadFailure error={failure} onRetry={() => attempt(syncPlan())} />
  ) : (
    <Skeleton />
  );
}

function NoWedding(): ReactNode {
  const signedIn = useDevice((device) => device.identity !== null);
  const profile = useProfile();
  if (signedIn && !profile) return <FirstPull />;

  const isStaff = profile?.role === 'staff';
  return (
    <Page>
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
    </Page>
  );
}

interface Props {
  /** Given when the children are a whole screen, so that the stand-in gets a header too. */
  screenTitle?: string;
  children: (wedding: Wedding) => ReactNode;
}

/** Draws a planning tool, or else the step that leads to one. */
export function WithWedding({ screenTitle, children }: Props): ReactNode {
  const wedding = useWedding();
  if (wedding) return children(wedding);
  if (!screenTitle) return <NoWedding />;
  return (
    <Screen title={screenTitle}>
      <NoWedding />
    </Screen>
  );
}
