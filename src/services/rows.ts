import type { PostgrestSingleResponse } from '@supabase/supabase-js';
import { isProblem } from '@/domain/problem';
import { dataOf } from './api';

/** The row that a link names. A link that was cut short names none. */
export function linkedRow<Row>(
  query: PromiseLike<PostgrestSingleResponse<Row>>,
): Promise<Row | null> {
  return dataOf(query).catch((error: unknown) => {
    if (isProblem(error, 'invalid_input')) return null;
    throw error;
  });
}
