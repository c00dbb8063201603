import { inBackground } from '../background.ts';
import type { Tables } from '../database.ts';
import { Refusal } from '../http.ts';
import { sendDuePushes } from '../pushes/send.ts';
import { dataOf, service } from '../supabase.ts';
import { connectProcessor, type Processor, type StartedCharge } from './processor.ts';

export type Attempt = Tables<'payment_attempts'>;

const HOUR_MS = 3_600_000;
// How long past its 30 minutes a card page with no outcome keeps its payer from opening another.
const WAIT_FOR_BANK_MS = 2 * HOUR_MS;
const WAIT_FOR_PROCESSOR_MS = 24 * HOUR_MS;

export const processor = connectProcessor((name) => Deno.env.get(name));

export function requireProcessor(): Processor {
  if (!processor) throw new Refusal(422, 'payments_not_set_up');
  return processor;
}

/** Undefined if the processor gave no clear answer, which says nothing of what it did. */
export async function ask<Answer>(
  call: (connected: Processor) => Promise<Answer>,
): Promise<Answer | undefined> {
  try {
    return await call(requireProcessor());
  } catch (error) {
    console.warn(`The card processor gave no answer: ${String(error)}`);
  }
}

async function refund(charge: StartedCharge): Promise<void> {
  const refunded = await ask((connected) => connected.refund(charge).then(() => true));
  if (refunded) await dataOf(service.rpc('record_refund', { attempt_id: charge.id }));
}

/**
 * Brings one attempt up to date with the processor, refund included.
 * It is `inDoubt` while a card may have been charged without our knowing.
 */
export async function settle(attempt: Attempt): Promise<'known' | 'inDoubt'> {
  const { id, processor_ref: reference, amount_jmd: amountJmd } = attempt;
  if (reference === null) {
    // Nobody was given its page.
    await dataOf(service.rpc('settle_payment', { attempt_id: id, result: 'unpaid' }));
    return 'known';
  }
  if (attempt.state === 'refundDue') {
    await refund({ id, reference, amountJmd });
    return 'known';
  }

  const result = await ask((connected) => connected.result({ id, reference, amountJmd }));
  const overdueMs = Date.now() - Date.parse(attempt.expires_at);
  if (result?.status === 'processing' && overdueMs < WAIT_FOR_BANK_MS) return 'inDoubt';
  if (!result && overdueMs < WAIT_FOR_PROCESSOR_MS)
    return attempt.state === 'open' ? 'inDoubt' : 'known';

  const state = await dataOf(
    service.rpc('settle_payment', {
      attempt_id: id,
      // By now this lets the payer go on, while the sweep keeps asking.
      result: result?.status ?? 'processing',
      charged_jmd: result?.amountJmd,
    }),
  );
  if (result?.status === 'approved') {
    inBackground(sendDuePushes());
    if (state === 'refundDue') await refund({ id, reference, amountJmd: result.amountJmd });
  }
  return 'known';
}
