import { setTimeout as sleep } from 'node:timers/promises';
import { jamaicaDayOf } from '@/domain/dates';

/** Tests count days from Jamaica's date, so one that could last until it turns waits for that. */
export async function keepClearOfMidnight(lastsMs) {
  const dayAtEnd = jamaicaDayOf(Date.now() + lastsMs);
  while (jamaicaDayOf(Date.now()) < dayAtEnd) await sleep(250);
}
