import { z } from 'zod';
import { serve } from '../_shared/http.ts';
import { takeStep } from '../_shared/paying/pay.ts';
import { step } from '../_shared/paying/step.ts';
import { requireUser } from '../_shared/supabase.ts';

serve(step.and(z.object({ listingId: z.uuid() })), async (input, request) => {
  const seller = await requireUser(request);
  return takeStep({ payer: seller.id, kind: 'listing', target: input.listingId }, input);
});
