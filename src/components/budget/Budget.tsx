import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatMoney } from '@/domain/money';
import { useBudgetLines } from '@/hooks/budget/useBudget';
import { t } from '@/i18n';
import type { Wedding } from '@/types/plan';
import { Button } from '../ui/Button';
import { CardSlice } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { Page } from '../ui/Screen';
import { GroupLabel } from '../ui/Section';
import { Text } from '../ui/Text';
import { BudgetSummary } from './BudgetSummary';
import { ItemRow } from './ItemRow';

function NoItems({ estimate }: { estimate: number }): ReactNode {
  return (
    <Page>
      <EmptyState
        picture="cake"
        title={t('budget.empty.title')}
        message={t('budget.empty.message')}
      >
        <Button icon={Plus} label={t('budget.add')} onPress={() => router.push('/budget/new')} />
        <Text variant="caption" className="text-center">
          {t('budget.empty.estimate', { amount: formatMoney(estimate) })}
        </Text>
      </EmptyState>
    </Page>
  );
}

export function Budget({ wedding }: { wedding: Wedding }): ReactNode {
  const lines = useBudgetLines();
  const [expanded, setExpanded] = useState<Record<string, boolean>>({});
  if (lines.length === 0) return <NoItems estimate={wedding.est_budget_jmd} />;

  return (
    <List
      data={lines}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: line, index }) => (
        <CardSlice first={index === 0} last={index === lines.length - 1}>
          <ItemRow
            line={line}
            expanded={expanded[line.item.id] ?? false}
            onToggle={() => setExpanded({ ...expanded, [line.item.id]: !expanded[line.item.id] })}
          />
        </CardSlice>
      )}
      ListHeaderComponent={
        <View className="-mt-1 gap-3 pb-3">
          <BudgetSummary lines={lines} estimate={wedding.est_budget_jmd} />
          <GroupLabel label={t('budget.items')} />
        </View>
      }
    />
  );
}
