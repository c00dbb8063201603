import { z } from 'zod';
import { inBackground } from '../_shared/background.ts';
import { Refusal, serve } from '../_shared/http.ts';
import { checkPayment } from '../_shared/paying/pay.ts';
import type { PaymentAnswer } from '../_shared/payments.ts';
import { sendDuePushes } from '../_shared/pushes/send.ts';
import { isScheduled } from '../_shared/schedule.ts';
import { dataOf, requireUser, service } from '../_shared/supabase.ts';
import { sweep } from './sweep.ts';

/** An order is given up only once the processor says that it is unpaid. */
async function release(buyer: string, target: string): Promise<PaymentAnswer> {
  const bill = { payer: buyer, kind: 'order', target } as const;
  const answer = await checkPayment(bill);
  if (answer.state !== 'unpaid') return answer;
  await dataOf(service.rpc('release_order', { buyer, target }));
  return checkPayment(bill);
}

serve(z.strictObject({ orderId: z.uuid().optional() }), async ({ orderId }, request) => {
  if (!(await isScheduled(request))) {
    const caller = await requireUser(request);
    if (orderId) return release(caller.id, orderId);
    const isStaff = await dataOf(service.rpc('is_staff_member', { person: caller.id }));
    if (!isStaff) throw new Refusal(403, 'not_allowed');
    inBackground(sendDuePushes());
  }
  await sweep();
  return {};
});
