import type { ReactNode } from 'react';
import { useProfile } from '@/hooks/usePlanRows';
import { useDevice } from '@/store/device';
import type { Profile } from '@/types/plan';
import { FirstPull } from './FirstPull';
import { SignInInvitation, type SignInReason } from './SignInInvitation';
import { StandIn, type StandInProps } from './StandIn';

interface Props<Given> extends StandInProps, SignInReason {
  children: (given: Given) => ReactNode;
}

/** Draws what belongs to an account, given its id, or else the way to sign in. */
export function WithAccount({ screenTitle, why, children }: Props<string>): ReactNode {
  const userId = useDevice((device) => device.identity?.id);
  if (userId) return children(userId);
  return (
    <StandIn screenTitle={screenTitle}>
      <SignInInvitation why={why} />
    </StandIn>
  );
}

/** The same, for what must also wait for the account's profile. */
export function WithProfile({ children, ...gate }: Props<Profile>): ReactNode {
  const profile = useProfile();
  if (profile) return children(profile);
  return <WithAccount {...gate}>{() => <FirstPull screenTitle={gate.screenTitle} />}</WithAccount>;
}
