import { router, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { usePermission, usePushMemory } from '@/notifications/state';
import { useAttention } from '@/store/attention';
import { useFeedback } from '@/store/feedback';
import { useMailing } from '@/store/mailing';
import { useProfile } from '../usePlanRows';

/** Answers `offerNotifications`, once whatever the user was doing is out of the way. */
export function useAsking(): void {
  const worthAsking = useAttention((attention) => attention.worthAsking);
  const { permission } = usePermission();
  const wanted = useProfile()?.push_enabled;
  const settingUp = useSegments()[0] === '(auth)';
  const mailing = useMailing((state) => state.mailing !== null);
  const questioned = useFeedback((feedback) => feedback.question !== null);
  const isTime = worthAsking && !settingUp && !mailing && !questioned;

  useEffect(() => {
    if (!isTime || !permission) return;
    useAttention.setState({ worthAsking: false });
    const lacking = permission === 'askable' || permission === 'blocked';
    if (!lacking || !wanted || usePushMemory.getState().asked) return;
    usePushMemory.setState({ asked: true });
    Keyboard.dismiss();
    router.push('/notifications/ask');
  }, [isTime, permission, wanted]);
}
