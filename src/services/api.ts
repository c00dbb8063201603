import type { PostgrestSingleResponse } from '@supabase/supabase-js';
import { FunctionsHttpError } from '@supabase/supabase-js';
import { Problem } from '@/domain/problem';
import { supabase } from '@/lib/supabase';

const RAISED_BY_A_RULE = 'P0001';
const NO_SUCH_ROW = 'PGRST116';

type Failure = Extract<PostgrestSingleResponse<unknown>, { data: null }>;

function codeOf({ error, status }: Failure): string {
  if (status === 0) return error.message.includes('timeout') ? 'timeout' : 'unreachable';
  if (error.code === RAISED_BY_A_RULE) return error.message;
  if (error.code === NO_SUCH_ROW) return 'record_missing';
  if (status === 401) return 'signed_out';
  if (status === 403) return 'not_allowed';
  return /^2[23]/.test(error.code) ? 'invalid_input' : 'server';
}

/** A query's data, or a thrown `Problem`. */
export async function dataOf<Data>(
  query: PromiseLike<PostgrestSingleResponse<Data>>,
): Promise<Data> {
  const response = await query;
  if (response.error) throw new Problem(codeOf(response), { cause: response.error });
  return response.data;
}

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
