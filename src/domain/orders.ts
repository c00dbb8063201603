import { z } from 'zod';
import { amount, optionalText, phone, requiredText } from './fields';
import { formatMoney } from './money';
import { ADDRESS_LENGTHS } from './payments';

const MAX_CHARGE = 1_000_000;

/** Whether the order was ever paid for. */
export function isPlaced({ status }: { status: string }): boolean {
  return status !== 'pending' && status !== 'failed';
}

export const addressForm = z.object({
  recipient: requiredText(ADDRESS_LENGTHS.recipient, 'name_required'),
  phone,
  street: requiredText(ADDRESS_LENGTHS.street, 'street_required'),
  town: requiredText(ADDRESS_LENGTHS.town, 'town_required'),
  parish: z.string().min(1, 'parish_required'),
  directions: optionalText(ADDRESS_LENGTHS.directions),
});

const charge = amount.refine(
  (jmd) => jmd <= MAX_CHARGE,
  `charge_too_large:${formatMoney(MAX_CHARGE)}`,
);

export const shopSettingsForm = z.object({
  listing_fee_jmd: charge,
  delivery_jmd: charge,
  delivery_note: optionalText(200),
});

export const cancellationForm = z.object({ reason: optionalText(300) });
