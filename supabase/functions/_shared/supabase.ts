import { createClient, isAuthRetryableFetchError } from '@supabase/supabase-js';
import type { PostgrestSingleResponse, User } from '@supabase/supabase-js';
import type { Database } from './database.ts';
import { Refusal } from './http.ts';
import { setting } from './settings.ts';

const RAISED_BY_A_RULE = 'P0001';
const BAD_DATA_CLASS = '22';

export const service = createClient<Database>(
  setting('SUPABASE_URL'),
  setting('SUPABASE_SERVICE_ROLE_KEY'),
  { auth: { persistSession: false, autoRefreshToken: false } },
);

/** A query's data. A rule that SQL raised becomes a refusal with the same code. */
export async function dataOf<Data>(
  query: PromiseLike<PostgrestSingleResponse<Data>>,
): Promise<Data> {
  const { data, error } = await query;
  if (!error) return data;
  if (error.code === RAISED_BY_A_RULE) {
    throw new Refusal(error.message.endsWith('_not_found') ? 404 : 422, error.message);
  }
  if (error.code?.startsWith(BAD_DATA_CLASS)) throw new Refusal(400, 'invalid_input');
  throw new Error(error.message, { cause: error });
}

export async function requireUser(request: Request): Promise<User> {
  const token = request.headers.get('Authorization')?.replace(/^Bearer /, '');
  if (!token) throw new Refusal(401, 'signed_out');
  const { data, error } = await service.auth.getUser(token);
  if (isAuthRetryableFetchError(error)) throw error;
  if (!data.user) throw new Refusal(401, 'signed_out');
  return data.user;
}
