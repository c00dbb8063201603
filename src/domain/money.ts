export const MAX_AMOUNT = 2_000_000_000;

type AmountProblem =
  | 'amount_required'
  | 'amount_foreign'
  | 'amount_negative'
  | 'amount_unreadable'
  | 'amount_ambiguous'
  | 'amount_cents'
  | 'amount_too_large';

const FOREIGN_CURRENCY = /\b(us|ca|c)\s?\$|usd|cad|gbp|eur|[£€]|us$/;
const OUR_CURRENCY = /^(?:(?:jmd|ja|j) ?\$?|\$) ?| ?jmd$/g;
const NUMBER = /^(\d[\d, ]*?)(?:\.(\d+))? ?([km])?$/;
const WELL_GROUPED = /^(\d+|[1-9]\d{0,2}(,\d{3})+|[1-9]\d{0,2}( \d{3})+)$/;
const ZEROS: Record<string, number> = { k: 3, m: 6 };

/** Reads whole Jamaican dollars as people type them, and never guesses. */
export function parseAmount(typed: string): { amount: number } | { problem: AmountProblem } {
  const text = typed.trim().toLowerCase().replace(/\s+/g, ' ');
  if (!text) return { problem: 'amount_required' };
  if (FOREIGN_CURRENCY.test(text)) return { problem: 'amount_foreign' };

  const bare = text.replace(OUR_CURRENCY, '');
  if (/^[-−(]/.test(bare)) return { problem: 'amount_negative' };
  const [, whole, fraction = '', suffix = ''] = NUMBER.exec(bare) ?? [];
  if (!whole) return { problem: 'amount_unreadable' };

  const zeros = ZEROS[suffix] ?? 0;
  if (!WELL_GROUPED.test(whole) || (!zeros && fraction.length > 2))
    return { problem: 'amount_ambiguous' };
  if (/[1-9]/.test(fraction.slice(zeros))) return { problem: 'amount_cents' };

  const amount = Number(whole.replace(/\D/g, '') + fraction.slice(0, zeros).padEnd(zeros, '0'));
  return amount > MAX_AMOUNT ? { problem: 'amount_too_large' } : { amount };
}

export function groupDigits(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatMoney(amount: number): string {
  return `${amount < 0 ? '−' : ''}J$${groupDigits(Math.abs(amount))}`;
}

const SHORT_UNITS = [
  [1e12, 'tn'],
  [1e9, 'bn'],
  [1e6, 'm'],
  [1e3, 'k'],
] as const;

/** "J$620k", for where there is little room: three figures, never rounded up. */
export function formatShortMoney(amount: number): string {
  const [size, unit] = SHORT_UNITS.find(([least]) => amount >= least) ?? [1, ''];
  const digits = String(amount);
  return `J$${Number(digits.slice(0, 3).padEnd(digits.length, '0')) / size}${unit}`;
}
