import type { PostgrestSingleResponse } from '@supabase/supabase-js';
import { isProblem, Problem } from '@/domain/problem';

const RAISED_BY_A_RULE = 'P0001';
const UNREADABLE_BODY = 'PGRST102';
const NO_SUCH_ROW = 'PGRST116';

type Failure = Extract<PostgrestSingleResponse<unknown>, { data: null }>;

function codeOf({ error, status }: Failure): string {
  if (status === 0) return error.message.includes('timeout') ? 'timeout' : 'unreachable';
  if (error.code === RAISED_BY_A_RULE) return error.message;
  if (error.code === NO_SUCH_ROW) return 'record_missing';
  if (status === 401) return 'signed_out';
  if (status === 403) return 'not_allowed';
  if (status === 413) return 'too_large';
  return error.code === UNREADABLE_BODY || /^2[23]/.test(error.code) ? 'invalid_input' : 'server';
}

/** A query's data, or a thrown `Problem`. */
export async function dataOf<Data>(
  query: PromiseLike<PostgrestSingleResponse<Data>>,
): Promise<Data> {
  const response = await query;
  if (response.error) throw new Problem(codeOf(response), { cause: response.error });
  return response.data;
}

/** The row that a link names. A link that was cut short names none. */
export function linkedRow<Row>(
  query: PromiseLike<PostgrestSingleResponse<Row>>,
): Promise<Row | null> {
  return dataOf(query).catch((error: unknown) => {
    if (isProblem(error, 'invalid_input')) return null;
    throw error;
  });
}
