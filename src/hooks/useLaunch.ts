import { hide } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { isConfigured } from '@/lib/settings';
import { usePushMemory } from '@/notifications/state';
import { launch } from '@/store/session';
import { useMonoFont } from './useMonoFont';

/** True once the stored identity and plan are open. The splash screen stays until then. */
export function useLaunch(): boolean {
  const [launched, setLaunched] = useState(!isConfigured);
  const [failure, setFailure] = useState<Error>();
  const ready = useMonoFont() && launched;

  useEffect(() => {
    if (!isConfigured) return;
    const launching = Promise.all([launch(), usePushMemory.persist.rehydrate()]).then(([stop]) => {
      setLaunched(true);
      return stop;
    }, setFailure);
    return () => void launching.then((stop) => stop?.());
  }, []);

  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  if (failure) throw failure;
  return ready;
}
