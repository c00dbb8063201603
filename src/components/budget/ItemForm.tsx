import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { BUDGET_CATEGORIES, budgetItemForm, type BudgetLine } from '@/domain/budget';
import { formatMoney, groupDigits } from '@/domain/money';
import { useBudgetLine } from '@/hooks/budget/useBudget';
import { useZodForm } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { confirm, toast } from '@/store/feedback';
import { createRecords, deleteRecordForGood, updateRecord } from '@/store/plan';
import type { BudgetItem } from '@/types/plan';
import { Button } from '../ui/Button';
import { SelectField } from '../ui/form/ChoiceFields';
import { FormScreen } from '../ui/form/FormScreen';
import { MoneyField, TextField } from '../ui/form/TextFields';

function mayDelete({ item, payments, paid }: BudgetLine<BudgetItem>): Promise<boolean> {
  const consequences = [
    paid > 0 &&
      t('budget.item.deletesPayments', { count: payments.length, amount: formatMoney(paid) }),
    item.vendor_id && t('budget.item.unhires'),
    t('budget.item.final'),
  ];
  return confirm({
    title: t('budget.item.deleteTitle', { label: item.label }),
    message: consequences.filter(Boolean).join(' '),
    confirmLabel: t('common.delete'),
    destructive: true,
  });
}

export function ItemForm({ item }: { item?: BudgetItem }): ReactNode {
  const line = useBudgetLine(item?.id);
  const initial = {
    label: item?.label ?? '',
    category: item?.category ?? '',
    planned_jmd: item ? groupDigits(item.planned_jmd) : '',
  };

  const form = useZodForm(budgetItemForm, initial, async (fields) => {
    if (item) {
      await updateRecord('budgetItem', item.id, fields);
    } else {
      await createRecords('budgetItem', [{ ...fields, vendor_id: null }]);
      toast(t('budget.item.added', { label: fields.label }));
    }
    goBack('/plan?tool=budget');
  });

  async function remove(doomed: BudgetLine<BudgetItem>): Promise<void> {
    if (!(await mayDelete(doomed))) return;
    await form.finishWith(async () => {
      await deleteRecordForGood('budgetItem', doomed.item.id);
      goBack('/plan?tool=budget');
    });
  }

  return (
    <FormScreen
      form={form}
      title={t(item ? 'budget.item.edit' : 'budget.item.newTitle')}
      offlineMessage={t('shell.offlinePlanning')}
    >
      <TextField
        control={form.control}
        name="label"
        label={t('budget.item.label')}
        hint={t('budget.item.labelHint')}
        autoFocus={!item}
      />
      <SelectField
        control={form.control}
        name="category"
        label={t('budget.item.category')}
        options={BUDGET_CATEGORIES.map((value) => ({
          value,
          label: t(`budget.categories.${value}`),
        }))}
      />
      <MoneyField
        control={form.control}
        name="planned_jmd"
        label={t('budget.item.planned')}
        onSubmitEditing={form.submit}
      />
      {line && (
        <Button
          look="danger"
          icon={Trash}
          label={t('budget.item.delete')}
          onPress={() => void remove(line)}
        />
      )}
    </FormScreen>
  );
}
