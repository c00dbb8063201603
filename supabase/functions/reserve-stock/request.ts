import { z } from 'zod';
import {
  ADDRESS_LENGTHS,
  MAX_ORDER_LINES,
  MAX_ORDER_UNITS,
  type ReserveRequest,
} from '../_shared/payments.ts';

function part(name: keyof typeof ADDRESS_LENGTHS): z.ZodString {
  return z.string().trim().max(ADDRESS_LENGTHS[name]);
}

const line = z.object({
  productId: z.uuid(),
  option: z.string().nullable(),
  qty: z.int32().positive(),
  priceJmd: z.int32(),
});

export const reserveRequest: z.ZodType<ReserveRequest> = z.object({
  orderId: z.uuid(),
  lines: z
    .array(line)
    .min(1)
    .max(MAX_ORDER_LINES)
    .refine(
      (lines) => lines.reduce((units, { qty }) => units + qty, 0) <= MAX_ORDER_UNITS,
      `An order holds up to ${MAX_ORDER_UNITS} units`,
    ),
  deliveryJmd: z.int32(),
  address: z.object({
    recipient: part('recipient').min(1),
    phone: z.e164(),
    street: part('street').min(1),
    town: part('town').min(1),
    parish: z.string(),
    directions: part('directions').nullable(),
  }),
});
