import { supabase } from '@/lib/supabase';
import { answerOf } from './answerOf';

export async function callFunction<Answer>(name: string, body: object): Promise<Answer> {
  return answerOf(supabase().functions.invoke<Answer>(name, { body }));
}
