import type {
  CheckoutRequest,
  DressFeeRequest,
  PaymentAnswer,
  ReleaseRequest,
  ReserveAnswer,
  ReserveRequest,
  StartAnswer,
} from '@/domain/payments';
import type { Payable } from '@/types/shop';
import { callFunction } from './callFunction';

type Step = { action: 'start'; returnUrl: string } | { action: 'check' };

function call<Answer>(payable: Payable, step: Step): Promise<Answer> {
  if (payable.purpose === 'order')
    return callFunction('checkout', { ...step, orderId: payable.id } satisfies CheckoutRequest);
  const request = { ...step, listingId: payable.id, feeJmd: payable.feeJmd };
  return callFunction('dress-fee', request satisfies DressFeeRequest);
}

export function startPayment(payable: Payable, returnUrl: string): Promise<StartAnswer> {
  return call(payable, { action: 'start', returnUrl });
}

export function fetchPaymentResult(payable: Payable): Promise<PaymentAnswer> {
  return call(payable, { action: 'check' });
}

export function reserveStock(request: ReserveRequest): Promise<ReserveAnswer> {
  return callFunction('reserve-stock', request);
}

export function releaseStock(request: ReleaseRequest): Promise<PaymentAnswer> {
  return callFunction('release-stock', request);
}
