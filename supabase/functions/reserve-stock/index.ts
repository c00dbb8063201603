import { serve } from '../_shared/http.ts';
import { stateOf } from '../_shared/paying/pay.ts';
import { requireProcessor } from '../_shared/paying/settle.ts';
import { dataOf, requireUser, service } from '../_shared/supabase.ts';
import { reserveRequest } from './request.ts';

serve(reserveRequest, async ({ orderId, lines, deliveryJmd, address }, request) => {
  const buyer = await requireUser(request);
  requireProcessor();
  const state = await stateOf({ payer: buyer.id, kind: 'order', target: orderId });
  if (state === 'pending') return { state };
  return dataOf(
    service.rpc('reserve_stock', {
      buyer: buyer.id,
      target: orderId,
      cart: lines,
      seen_delivery: deliveryJmd,
      deliver_to: address,
    }),
  );
});
