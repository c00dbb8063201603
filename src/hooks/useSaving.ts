import { useFocusEffect } from 'expo-router';
import { startTransition, useCallback, useRef, useState } from 'react';
import { describeError, t } from '@/i18n';
import { suspectOutage } from '@/store/connection';
import { confirm, toast } from '@/store/feedback';

export interface Saving {
  /** Runs work whose last step is to leave: once per visit, however often it is tapped. */
  finishWith: (work: () => Promise<void>) => Promise<unknown>;
  /** Asks before unsaved work is given up. */
  mayLeave: () => Promise<boolean>;
  busy: boolean;
  failure: unknown;
  forgetFailure: () => void;
}

function ask(
  words: 'common.discard' | 'common.stillSaving',
  until?: Promise<unknown>,
): Promise<boolean> {
  return confirm({
    title: t(`${words}.title`),
    message: t(`${words}.message`),
    confirmLabel: t(`${words}.confirm`),
    cancelLabel: t(`${words}.cancel`),
    destructive: true,
    until,
  });
}

export function useSaving(): Saving {
  const [failure, setFailure] = useState<unknown>(null);
  const [busy, setBusy] = useState(false);
  const saved = useRef<Promise<boolean> | null>(null);
  const inFront = useRef(false);
  useFocusEffect(
    useCallback(() => {
      saved.current = null;
      inFront.current = true;
      return () => {
        inFront.current = false;
      };
    }, []),
  );

  async function run(work: () => Promise<void>): Promise<boolean> {
    setFailure(null);
    // Not urgent: a save to the device closes the form before a spinner could be drawn.
    startTransition(() => setBusy(true));
    await work();
    startTransition(() => setBusy(false));
    return true;
  }

  function fail(error: unknown): boolean {
    saved.current = null;
    setBusy(false);
    setFailure(error);
    // A form that was closed meanwhile can't show it.
    if (!inFront.current) toast(t('common.notSaved', { reason: describeError(error) }));
    suspectOutage(error);
    return false;
  }

  const mayLeave = useCallback(async () => {
    const saving = saved.current;
    if (!saving) return ask('common.discard');
    // When it is the save itself that leaves, it has ended by the next tick.
    const nextTick = new Promise<void>((resume) => setTimeout(resume));
    return (await Promise.race([saving, nextTick])) ?? ask('common.stillSaving', saving);
  }, []);

  return {
    finishWith: (work) => (saved.current ??= run(work).catch(fail)),
    mayLeave,
    busy,
    failure,
    forgetFailure: () => setFailure(null),
  };
}
