import type { ReactNode } from 'react';
import { ItemForm } from '@/components/budget/ItemForm';
import { WithRecord } from '@/components/shell/WithRecord';
import { t } from '@/i18n';

export default function BudgetItemRoute(): ReactNode {
  return (
    <WithRecord table="budget_items" screenTitle={t('budget.item.edit')}>
      {(item) => <ItemForm item={item} />}
    </WithRecord>
  );
}
