import type { ReactNode } from 'react';
import { PaymentForm } from '@/components/budget/PaymentForm';
import { WithRecord } from '@/components/shell/WithRecord';
import { t } from '@/i18n';

export default function NewPaymentRoute(): ReactNode {
  return (
    <WithRecord table="budget_items" screenTitle={t('budget.payment.record')}>
      {(item) => <PaymentForm itemId={item.id} />}
    </WithRecord>
  );
}
