import { router } from 'expo-router';
import { create } from 'zustand';
import { formatMoney } from '@/domain/money';
import type { PaymentState } from '@/domain/payments';
import { Problem } from '@/domain/problem';
import { openCardPage, returnUrlTo } from '@/lib/cardPage';
import { queryClient } from '@/lib/queryClient';
import { fetchPaymentResult, releaseStock, startPayment } from '@/services/payments';
import type { Payable } from '@/types/shop';
import { requireOnline } from './connection';

const TOPICS = { order: 'orders', listing: 'dresses' };

/** What the user has just asked to pay for. Never stored, so a reload or a link opens no card page. */
export const usePayRequest = create<{ id: string | null }>(() => ({ id: null }));

function payPathOf(payable: Payable): string {
  const fee = payable.purpose === 'listing' ? `?fee=${payable.feeJmd}` : '';
  return `/pay/${payable.purpose}/${payable.id}${fee}`;
}

/** Goes to the pay step, to see how a payment stands. */
export function showPayment(payable: Payable, how: 'navigate' | 'replace' = 'navigate'): void {
  router[how](payPathOf(payable));
}

/** Goes to the pay step and opens the card page. */
export function beginPayment(payable: Payable, how?: 'replace'): void {
  usePayRequest.setState({ id: payable.id });
  showPayment(payable, how);
}

/** Coming back proves nothing: only `checkPayment` knows the result. */
export async function visitCardPage(payable: Payable, isStillWanted: () => boolean): Promise<void> {
  requireOnline();
  const returnUrl = returnUrlTo(payPathOf(payable));
  const answer = await startPayment(payable, returnUrl);
  if (!isStillWanted()) return;
  if (answer.state === 'open') await openCardPage(answer.url, returnUrl);
  if (answer.state === 'changed') {
    router.setParams({ fee: answer.feeJmd });
    void queryClient.invalidateQueries({ queryKey: ['shop'] });
    throw new Problem(`fee_changed:${formatMoney(answer.feeJmd)}`);
  }
}

export async function checkPayment(payable: Payable): Promise<PaymentState> {
  const { state } = await fetchPaymentResult(payable);
  if (state === 'paid') {
    // Dropped rather than refreshed, so that nothing shows as unpaid meanwhile.
    void queryClient.resetQueries({ queryKey: [TOPICS[payable.purpose]] });
    void queryClient.invalidateQueries({ queryKey: ['shop'] });
  }
  return state;
}

/** Frees what an order holds. False if its payment turns out to be made, or under way. */
export async function giveUp({ purpose, id }: Payable): Promise<boolean> {
  if (purpose !== 'order') return true;
  requireOnline();
  const { state } = await releaseStock({ orderId: id });
  void queryClient.invalidateQueries({ queryKey: [TOPICS.order] });
  return state !== 'paid' && state !== 'pending';
}
