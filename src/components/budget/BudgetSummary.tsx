import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { budgetTotals, type BudgetLine } from '@/domain/budget';
import { formatMoney } from '@/domain/money';
import { t } from '@/i18n';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { SpendingChart } from './SpendingChart';

function Estimate({ estimate, planned }: { estimate: number; planned: number }): ReactNode {
  const isOver = planned > estimate;
  const amount = formatMoney(Math.abs(estimate - planned));
  return (
    <Tap
      onPress={() => router.push('/wedding')}
      className="flex-row flex-wrap content-center items-center justify-between gap-x-3 px-3.5 py-2"
    >
      <Text variant="control">{t('budget.estimate.label', { amount: formatMoney(estimate) })}</Text>
      <Text variant="caption" tone={isOver ? 'warning' : 'muted'}>
        {planned === estimate
          ? t('budget.estimate.met')
          : t(isOver ? 'budget.estimate.over' : 'budget.estimate.under', { amount })}
      </Text>
    </Tap>
  );
}

export function BudgetSummary({
  lines,
  estimate,
}: {
  lines: BudgetLine[];
  estimate: number;
}): ReactNode {
  const totals = budgetTotals(lines);
  return (
    <>
      <Card>
        <SpendingChart lines={lines} totals={totals} />
        <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2 bg-tile px-3.5 py-3">
          {(['planned', 'paid', 'remaining'] as const).map((name) => (
            <View
              key={name}
              accessible
              role="group"
              aria-label={`${t(`budget.${name}`)}: ${formatMoney(totals[name])}`}
            >
              <Text variant="label" tone="on-tile-muted">
                {t(`budget.${name}`)}
              </Text>
              <Text
                variant="mono"
                tone={name === 'remaining' ? 'gold' : 'on-tile'}
                className="text-[16px]"
              >
                {formatMoney(totals[name])}
              </Text>
            </View>
          ))}
        </View>
        <Estimate estimate={estimate} planned={totals.planned} />
      </Card>
      {totals.remaining < 0 && (
        <Notice
          tint="danger"
          message={t('budget.overspentInAll', { amount: formatMoney(-totals.remaining) })}
        />
      )}
    </>
  );
}
