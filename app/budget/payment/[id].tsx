import type { ReactNode } from 'react';
import { PaymentForm } from '@/components/budget/PaymentForm';
import { WithRecord } from '@/components/shell/WithRecord';
import { t } from '@/i18n';

export default function PaymentRoute(): ReactNode {
  return (
    <WithRecord table="payments" screenTitle={t('budget.payment.edit')}>
      {(payment) => <PaymentForm itemId={payment.budget_item_id} payment={payment} />}
    </WithRecord>
  );
}
