import { FunctionsHttpError, type FunctionsResponse } from '@supabase/functions-js';
import { Problem } from '@/domain/problem';

/** An Edge Function's answer, or a thrown `Problem` with the code that it refused with. */
export async function answerOf<Answer>(call: Promise<FunctionsResponse<Answer>>): Promise<Answer> {
  const response = await call;
  const error = response.error as { context: unknown } | null;
  if (!error) return response.data as Answer;
  if (error.context instanceof Problem) throw error.context;

  const refusal =
    error instanceof FunctionsHttpError
      ? ((await response.response?.json().catch(() => null)) as { error?: string } | null)
      : null;
  throw new Problem(refusal?.error ?? 'server', { cause: error });
}
