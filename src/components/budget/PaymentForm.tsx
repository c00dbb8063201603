import Trash from 'lucide-react-native/icons/trash';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { paymentForm } from '@/domain/budget';
import { groupDigits } from '@/domain/money';
import { useBudgetLine } from '@/hooks/budget/useBudget';
import { useToday } from '@/hooks/useToday';
import { useZodForm } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { createRecords, deleteRecords, updateRecord } from '@/store/plan';
import type { Payment } from '@/types/plan';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DateField } from '../ui/form/ChoiceFields';
import { FormScreen } from '../ui/form/FormScreen';
import { MoneyField, TextField } from '../ui/form/TextFields';
import { Row } from '../ui/Row';
import { balanceLabel } from './labels';

export function PaymentForm({ itemId, payment }: { itemId: string; payment?: Payment }): ReactNode {
  const today = useToday();
  const line = useBudgetLine(itemId);
  const initial = {
    amount_jmd: payment ? groupDigits(payment.amount_jmd) : '',
    paid_on: payment?.paid_on ?? today,
    note: payment?.note ?? '',
  };

  const form = useZodForm(paymentForm, initial, async (fields) => {
    if (payment) await updateRecord('payment', payment.id, fields);
    else await createRecords('payment', [{ ...fields, budget_item_id: itemId }]);
    goBack('/plan?tool=budget');
  });

  const remove = (id: string): void =>
    void form.finishWith(async () => {
      await deleteRecords('payment', [id], t('budget.payment.deleted'));
      goBack('/plan?tool=budget');
    });

  return (
    <FormScreen
      form={form}
      title={t(payment ? 'budget.payment.edit' : 'budget.payment.record')}
      offlineMessage={t('shell.offlinePlanning')}
    >
      {line && (
        <Card>
          <Row icon={Wallet} tint="accent" title={line.item.label} caption={balanceLabel(line)} />
        </Card>
      )}
      <MoneyField
        control={form.control}
        name="amount_jmd"
        label={t('budget.payment.amount')}
        autoFocus={!payment}
        onSubmitEditing={form.submit}
      />
      <DateField control={form.control} name="paid_on" label={t('budget.payment.paidOn')} />
      <TextField
        control={form.control}
        name="note"
        label={t('budget.payment.note')}
        hint={t('budget.payment.noteHint')}
        onSubmitEditing={form.submit}
        optional
      />
      {payment && (
        <Button
          look="danger"
          icon={Trash}
          label={t('budget.payment.delete')}
          onPress={() => remove(payment.id)}
        />
      )}
    </FormScreen>
  );
}
