import type { ReactNode } from 'react';
import { ItemForm } from '@/components/budget/ItemForm';
import { WithWedding } from '@/components/shell/WithWedding';
import { t } from '@/i18n';

export default function NewBudgetItemRoute(): ReactNode {
  return <WithWedding screenTitle={t('budget.item.newTitle')}>{() => <ItemForm />}</WithWedding>;
}
