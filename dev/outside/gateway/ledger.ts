import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Card } from './cards';

const LATE_ANSWER_MS = 15_000;

export const chargeRequest = z.strictObject({
  id: z.uuid(),
  amountJmd: z.int().positive(),
  description: z.string(),
  returnUrl: z.url(),
});

export interface Charge extends z.infer<typeof chargeRequest> {
  reference: string;
  status: 'unpaid' | 'processing' | 'approved' | 'declined' | 'cancelled';
  refunded: boolean;
}

export type Call = 'start' | 'result' | 'refund';

/** `stall` does what was asked and never answers. `fail` does nothing and answers 503. */
export interface Steering extends Partial<Record<Call, 'stall' | 'fail'>> {
  /** The late card gets no answer until a test gives it one. */
  holdsLateAnswer?: boolean;
}

/** By reference, oldest first. */
export const ledger = new Map<string, Charge>();
/** By a charge's reference or its description. */
export const steering = new Map<string, Steering>();

export function steeringFor(charge: { reference?: string; description: string }): Steering {
  return steering.get(charge.reference ?? '') ?? steering.get(charge.description) ?? {};
}

/** Like the least helpful processors, it makes a new page each time, whatever the id. */
export function openCharge(request: z.infer<typeof chargeRequest>): Charge {
  const reference = `ch_${randomUUID().replaceAll('-', '').slice(0, 20)}`;
  const charge: Charge = { ...request, reference, status: 'unpaid', refunded: false };
  ledger.set(reference, charge);
  return charge;
}

/** A page takes one card. */
export function presentCard(charge: Charge, card: Card): void {
  if (charge.status !== 'unpaid') return;
  charge.status = card === 'late' ? 'processing' : card;
  if (card !== 'late' || steeringFor(charge).holdsLateAnswer) return;
  setTimeout(() => {
    if (charge.status === 'processing') charge.status = 'approved';
  }, LATE_ANSWER_MS);
}
