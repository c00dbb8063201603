import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { budgetItemForm } from '@/domain/budget';
import { groupDigits } from '@/domain/money';
import { useHiredItem } from '@/hooks/budget/useBudget';
import { useProfile } from '@/hooks/usePlanRows';
import { useZodForm } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { hireVendor } from '@/store/budget';
import { toast } from '@/store/feedback';
import { gate } from '@/store/gate';
import type { Vendor } from '@/types/catalogue';
import { Button } from '../ui/Button';
import { FormSheet } from '../ui/form/FormSheet';
import { MoneyField } from '../ui/form/TextFields';
import { Text } from '../ui/Text';

const hireForm = budgetItemForm.pick({ planned_jmd: true });

export function HireSheet({ vendor, onClose }: { vendor: Vendor; onClose: () => void }): ReactNode {
  const { name } = vendor;
  const booked = useHiredItem(vendor.id);
  const suggested = booked?.planned_jmd ?? vendor.price_min_jmd;
  const form = useZodForm(
    hireForm,
    { planned_jmd: suggested === null ? '' : groupDigits(suggested) },
    async ({ planned_jmd }) => {
      await hireVendor(vendor, planned_jmd);
      onClose();
      toast(t('vendors.hire.done', { name }));
    },
  );
  return (
    <FormSheet
      form={form}
      title={t(booked ? 'vendors.hire.bookedTitle' : 'vendors.hire.title', { name })}
      submitLabel={t(booked ? 'common.save' : 'vendors.hire.confirm')}
      footer={
        booked && (
          <Button
            look="secondary"
            label={t('vendors.hire.openBudget')}
            onPress={() => {
              onClose();
              router.dismissTo('/plan?tool=budget');
            }}
          />
        )
      }
      onClose={onClose}
    >
      <Text tone="muted">{t(booked ? 'vendors.hire.undoing' : 'vendors.hire.explanation')}</Text>
      <MoneyField
        control={form.control}
        name="planned_jmd"
        label={t('vendors.hire.amount')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function HireButton({
  vendorId,
  onAsk,
}: {
  vendorId: string;
  onAsk: () => void;
}): ReactNode {
  const booked = useHiredItem(vendorId);
  // Staff have no budget to hire into.
  if (useProfile()?.role === 'staff') return null;
  return (
    <Button
      look={booked ? 'secondary' : 'primary'}
      icon={booked && Check}
      label={t(booked ? 'vendors.hire.booked' : 'vendors.hire.action')}
      onPress={() => gate('wedding', onAsk)}
      className="flex-1"
    />
  );
}
