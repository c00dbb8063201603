// The rules that forms share. Each message is an error code, which the app turns into words.
import { z } from 'zod';
import { parseAmount } from './money';
import { parsePhone } from './phone';

type Field<Value> = z.ZodType<Value, string>;

// Postgres stores neither, and would refuse a whole batch of changes that held one.
const NUL_OR_HALF_A_CHARACTER = /[\0\ud800-\udfff]/gu;

function text(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((typed) => typed.replace(NUL_OR_HALF_A_CHARACTER, ''))
    .trim()
    .max(maxLength, `too_long:${maxLength}`);
}

/** A field that may be left blank, which stores null. */
export function optional<Value>(field: Field<Value>): Field<Value | null> {
  return z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(field.nullable());
}

export function requiredText(maxLength: number, whenBlank: string): Field<string> {
  return text(maxLength).min(1, whenBlank);
}

export function optionalText(maxLength: number): Field<string | null> {
  return optional(text(maxLength));
}

export const email: Field<string> = text(254).toLowerCase().pipe(z.email('email_invalid'));

export const phone: Field<string> = z
  .string()
  .transform(parsePhone)
  .pipe(z.string('phone_invalid'));

export const amount: Field<number> = z.string().transform((typed, context) => {
  const parsed = parseAmount(typed);
  if ('amount' in parsed) return parsed.amount;
  context.addIssue(parsed.problem);
  return z.NEVER;
});
