// The one path that orders and listing fees are paid by.
import type { Enums } from '../database.ts';
import { Refusal } from '../http.ts';
import type { PaymentAnswer, PaymentState, StartAnswer } from '../payments.ts';
import { dataOf, service } from '../supabase.ts';
import type { Step } from './step.ts';
import { ask, processor, settle, type Attempt } from './settle.ts';

/** An order or a listing, and who says that it is theirs. */
export interface Bill {
  payer: string;
  kind: Enums<'payment_purpose'>;
  target: string;
}

interface Standing {
  state: PaymentState;
  unsettled: Attempt[];
}

async function standingOf(bill: Bill): Promise<Standing | null> {
  return (await dataOf(service.rpc('payment_standing', bill))) as Standing | null;
}

/** Asks the processor about the bill's card pages first. Null if the payer has no such bill. */
export async function stateOf(bill: Bill): Promise<PaymentState | null> {
  const before = await standingOf(bill);
  if (!before?.unsettled.length) return before?.state ?? null;
  const findings = await Promise.all(before.unsettled.map(settle));
  const state = (await standingOf(bill))?.state ?? null;
  return state !== 'paid' && findings.includes('inDoubt') ? 'pending' : state;
}

export async function checkPayment(bill: Bill): Promise<PaymentAnswer> {
  const state = await stateOf(bill);
  if (!state) throw new Refusal(404, `${bill.kind}_not_found`);
  return { state };
}

async function openCardPage(attempt: Attempt, returnUrl: string): Promise<string> {
  const { id, amount_jmd: amountJmd, description } = attempt;
  const page = await ask((connected) => connected.start({ id, amountJmd, description, returnUrl }));
  if (!page) throw new Refusal(503, 'processor_unavailable');
  return dataOf(
    service.rpc('record_card_page', { attempt: id, reference: page.reference, url: page.url }),
  );
}

async function startPayment(bill: Bill, returnUrl: string, seenFee?: number): Promise<StartAnswer> {
  const { state } = await checkPayment(bill);
  if (state === 'paid' || state === 'pending') return { state };

  const opened = (await dataOf(
    service.rpc('open_payment', { ...bill, has_processor: processor !== null, seen_fee: seenFee }),
  )) as { answer: StartAnswer } | { attempt: Attempt };
  if ('answer' in opened) return opened.answer;
  const url = opened.attempt.page_url ?? (await openCardPage(opened.attempt, returnUrl));
  return { state: 'open', url };
}

export function takeStep(bill: Bill, step: Step): Promise<StartAnswer | PaymentAnswer> {
  return step.action === 'start'
    ? startPayment(bill, step.returnUrl, step.feeJmd)
    : checkPayment(bill);
}
