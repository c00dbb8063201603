import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useSaving, type Saving } from './useSaving';

export interface Submission extends Saving {
  submit: () => void;
  dirty: boolean;
  /** Some field shows an error. */
  faulty: boolean;
}

/**
 * A form checked by `schema`, which `save` stores and then leaves. If `save` throws, the form
 * shows why and keeps what was typed.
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
  const saving = useSaving();

  // Reading `formState.errors` would redraw the whole form twice on each save.
  const [faulty, setFaulty] = useState(false);
  const { subscribe, trigger } = form;
  useEffect(
    () =>
      subscribe({
        formState: { errors: true },
        callback: ({ errors = {} }) => setFaulty(Object.keys(errors).length > 0),
      }),
    [subscribe],
  );
  // Correcting one field can put another right, as with a first and a last day.
  useEffect(() => {
    if (faulty) return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [faulty, subscribe, trigger]);

  return {
    ...form,
    ...saving,
    submit: () => void form.handleSubmit((output) => saving.finishWith(() => save(output)))(),
    dirty: form.formState.isDirty,
    faulty,
  };
}
