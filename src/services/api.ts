import { FunctionsHttpError } from '@supabase/supabase-js';
import { Problem } from '@/domain/problem';
import { supabase } from '@/lib/supabase';

export { dataOf } from './dataOf';

/** An Edge Function's answer, or a thrown `Problem` with the code that it refused with. */
export async function callFunction<Answer>(name: string, body: object): Promise<Answer> {
  const response = await supabase().functions.invoke<Answer>(name, { body });
  const error = response.error as { context: unknown } | null;
  if (!error) return response.data as Answer;
  if (error.context instanceof Problem) throw error.context;

  const refusal =
    error instanceof FunctionsHttpError
      ? ((await response.response?.json().catch(() => null)) as { error?: string } | null)
      : null;
  throw new Problem(refusal?.error ?? 'server', { cause: error });
}
