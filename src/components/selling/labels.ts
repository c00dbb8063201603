import { formatMoney } from '@/domain/money';
import { t } from '@/i18n';

export function feeLabel(feeJmd: number): string {
  return feeJmd > 0
    ? t('selling.payFee', { amount: formatMoney(feeJmd) })
    : t('selling.sendForReview');
}
