import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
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

  const { subscribe, trigger } = form;
  const faulty = Object.keys(form.formState.errors).length > 0;
  // Correcting one field can put another right, as with a first and a last day.
  useEffect(() => {
    if (faulty) return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [faulty, subscribe, trigger]);

  // `handleSubmit` would redraw every field twice, in a form that is about to close.
  function submit(): void {
    const checked = schema.safeParse(form.getValues());
    if (checked.success) void saving.finishWith(() => save(checked.data));
    else void trigger(undefined, { shouldFocus: true });
  }

  return {
    ...form,
    ...saving,
    submit,
    dirty: form.formState.isDirty,
    faulty,
  };
}
