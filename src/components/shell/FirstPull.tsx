import type { ReactNode } from 'react';
import { useConnection } from '@/store/connection';
import { attempt } from '@/store/feedback';
import { syncPlan, usePlan } from '@/store/plan';
import { LoadFailure } from '../ui/LoadFailure';
import { Skeleton } from '../ui/Skeleton';
import { StandIn, type StandInProps } from './StandIn';

/** For a device that is signed in but has yet to pull the plan. */
export function FirstPull(frame: StandInProps): ReactNode {
  const failure = usePlan((plan) => plan.failure);
  const online = useConnection((connection) => connection.online);
  return (
    <StandIn {...frame}>
      {failure || !online ? (
        <LoadFailure error={failure} onRetry={() => attempt(syncPlan())} />
      ) : (
        <Skeleton />
      )}
    </StandIn>
  );
}
