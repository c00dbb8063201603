import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect, useNavigation } from 'expo-router';
import { startTransition, useCallback, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { describeError, t } from '@/i18n';
import { suspectOutage } from '@/store/connection';
import { toast } from '@/store/feedback';

export interface Submission {
  submit: () => void;
  /** Ends the form some other way, such as by deleting its record, with no question on leaving. */
  finishWith: (work: () => Promise<void>) => void;
  isFinishing: () => boolean;
  busy: boolean;
  dirty: boolean;
  failure: unknown;
}

/**
 * A form checked by `schema`, which `save` stores and then leaves. If `save` throws, the form
 * shows why and keeps what was typed. It saves once per visit, however often it is tapped.
 */
export function useZodForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<Values>,
  save: (output: Output) => Promise<void>,
): UseFormReturn<Values, unknown, Output> & Submission {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const [failure, setFailure] = useState<unknown>(null);
  const [busy, setBusy] = useState(false);
  const navigation = useNavigation();
  const finishing = useRef(false);
  useFocusEffect(
    useCallback(() => {
      finishing.current = false;
    }, []),
  );

  async function finish(work: () => Promise<void>): Promise<void> {
    if (finishing.current) return;
    finishing.current = true;
    setFailure(null);
    // Not urgent: a save to the device closes the form before a spinner could be drawn.
    startTransition(() => setBusy(true));
    try {
      await work();
    } catch (error) {
      finishing.current = false;
      setFailure(error);
      // A form that was closed meanwhile can't show it.
      if (!navigation.isFocused()) toast(t('common.notSaved', { reason: describeError(error) }));
      suspectOutage(error);
    }
    startTransition(() => setBusy(false));
  }

  return {
    ...form,
    submit: () => void form.handleSubmit((output) => finish(() => save(output)))(),
    finishWith: (work) => void finish(work),
    isFinishing: () => finishing.current,
    busy,
    dirty: form.formState.isDirty,
    failure,
  };
}
