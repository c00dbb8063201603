import { timingSafeEqual } from 'hono/utils/buffer';
import { setting } from './settings.ts';

/** Whether the call comes from the minute schedule in supabase/schedule.sql. */
export async function isScheduled(request: Request): Promise<boolean> {
  const secret = request.headers.get('X-Schedule-Secret');
  return secret !== null && (await timingSafeEqual(secret, setting('SCHEDULE_SECRET')));
}
