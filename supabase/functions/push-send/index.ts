import { z } from 'zod';
import { inBackground } from '../_shared/background.ts';
import { serve } from '../_shared/http.ts';
import { sendDuePushes } from '../_shared/pushes/send.ts';
import { isScheduled } from '../_shared/schedule.ts';
import { dataOf, requireUser, service } from '../_shared/supabase.ts';
import { checkReceipts } from './receipts.ts';

// It takes no text and no recipient: it sends what the database says is due.
serve(z.strictObject({}), async (_nothing, request) => {
  if (await isScheduled(request)) {
    await Promise.all([sendDuePushes(), checkReceipts()]);
    await dataOf(service.rpc('prune_notifications'));
  } else {
    await requireUser(request);
    inBackground(sendDuePushes());
  }
  return {};
});
