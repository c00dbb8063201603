import { z } from 'zod';
import { daysBetween, type Day } from './dates';
import { amount, optionalText, requiredText } from './fields';

export const weddingForm = z
  .object({
    partnerA: requiredText(60, 'name_required'),
    partnerB: requiredText(60, 'name_required'),
    date: z.string().nullable(),
    time: z.string().nullable(),
    parish: z.string().min(1, 'parish_required'),
    venue_text: optionalText(200),
    guest_note: optionalText(1000),
    est_budget_jmd: amount,
  })
  .transform(({ partnerA, partnerB, ...rest }) => ({
    partner_names: [partnerA, partnerB],
    ...rest,
  }));

export type WeddingInput = z.input<typeof weddingForm>;
export type WeddingDetails = z.output<typeof weddingForm>;

/** Every quarter hour from 6 am to 8 pm, the hours in which a ceremony is lawful. */
export const CEREMONY_TIMES = Array.from({ length: 57 }, (_, quarter) =>
  [6 + Math.floor(quarter / 4), (quarter % 4) * 15]
    .map((part) => String(part).padStart(2, '0'))
    .join(':'),
);

export type Countdown = { state: 'unset' | 'today' | 'married' } | { state: 'ahead'; days: number };

export function countdown(date: Day | null, today: Day): Countdown {
  if (!date) return { state: 'unset' };
  const days = daysBetween(today, date);
  if (days > 0) return { state: 'ahead', days };
  return { state: days === 0 ? 'today' : 'married' };
}
