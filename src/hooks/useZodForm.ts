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

  function submit(): void {
    const store = (output: Output): Promise<unknown> => saving.finishWith(() => save(output));
    const checked = schema.safeParse(form.getValues());
    // `handleSubmit` redraws every field twice, which is wasted on a form that is about to close.
    void (checked.success ? store(checked.data) : form.handleSubmit(store)());
  }

  return {
    ...form,
    ...saving,
    submit,
    dirty: form.formState.isDirty,
    faulty,
  };
}
