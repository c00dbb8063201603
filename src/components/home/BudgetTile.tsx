import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { budgetTotals } from '@/domain/budget';
import { formatShortMoney } from '@/domain/money';
import { useBudgetLines } from '@/hooks/budget/useBudget';
import { t } from '@/i18n';
import { planLabel } from '../budget/labels';
import { PaidMeter } from '../budget/PaidMeter';
import { SummaryTile } from './SummaryTile';

export function BudgetTile(): ReactNode {
  const lines = useBudgetLines();
  const totals = budgetTotals(lines);
  return (
    <SummaryTile
      label={t('budget.title')}
      figure={formatShortMoney(totals.paid)}
      unit={t('budget.paidUnit')}
      meter={<PaidMeter sums={totals} />}
      caption={lines.length ? planLabel(totals) : t('budget.tileEmpty')}
      onPress={() => router.navigate('/plan?tool=budget')}
    />
  );
}
