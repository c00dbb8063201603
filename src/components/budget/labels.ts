import type { Sums } from '@/domain/budget';
import { formatMoney } from '@/domain/money';
import { t } from '@/i18n';

export function balanceLabel({ remaining }: Sums): string {
  if (remaining === 0) return t('budget.paidInFull');
  const amount = formatMoney(Math.abs(remaining));
  return t(remaining < 0 ? 'budget.overspent' : 'budget.leftToPay', { amount });
}

/** What goes under an amount paid: the plan that it is part of, or how far it is past it. */
export function planLabel(sums: Sums): string {
  return sums.remaining < 0
    ? balanceLabel(sums)
    : t('budget.of', { amount: formatMoney(sums.planned) });
}
