import type { ReactNode } from 'react';
import { groupDigits } from '@/domain/money';
import { shopSettingsForm } from '@/domain/orders';
import { useLeave } from '@/hooks/useLeave';
import { useZodForm } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { toast } from '@/store/feedback';
import { saveShopSettings } from '@/store/shopSettings';
import type { ShopSettings } from '@/types/shop';
import { FormScreen } from '../ui/form/FormScreen';
import { MoneyField, TextField } from '../ui/form/TextFields';

export function SettingsForm({ settings }: { settings: ShopSettings }): ReactNode {
  const leave = useLeave('/staff');
  const form = useZodForm(
    shopSettingsForm,
    {
      delivery_jmd: groupDigits(settings.delivery_jmd),
      delivery_note: settings.delivery_note ?? '',
      listing_fee_jmd: groupDigits(settings.listing_fee_jmd),
    },
    async (changed) => {
      await saveShopSettings(changed);
      toast(t('shop.settings.saved'));
      leave();
    },
  );
  const { control } = form;
  return (
    <FormScreen form={form} title={t('shop.settings.title')}>
      <MoneyField
        control={control}
        name="delivery_jmd"
        label={t('shop.settings.delivery')}
        hint={t('shop.settings.deliveryHint')}
      />
      <TextField
        control={control}
        name="delivery_note"
        label={t('shop.settings.note')}
        hint={t('shop.settings.noteHint')}
        multiline
        optional
      />
      <MoneyField
        control={control}
        name="listing_fee_jmd"
        label={t('shop.settings.fee')}
        hint={t('shop.settings.feeHint')}
      />
    </FormScreen>
  );
}
