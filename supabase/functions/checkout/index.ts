import { z } from 'zod';
import { serve } from '../_shared/http.ts';
import { takeStep } from '../_shared/paying/pay.ts';
import { step } from '../_shared/paying/step.ts';
import { requireUser } from '../_shared/supabase.ts';

serve(step.and(z.object({ orderId: z.uuid() })), async (input, request) => {
  const buyer = await requireUser(request);
  return takeStep({ payer: buyer.id, kind: 'order', target: input.orderId }, input);
});
