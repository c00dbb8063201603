import { useNavigation } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { subtotalOf } from '@/domain/cart';
import { formatMoney } from '@/domain/money';
import { addressForm } from '@/domain/orders';
import { formatPhone } from '@/domain/phone';
import { useZodForm } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { checkOut, useCart } from '@/store/cart';
import type { ShopSettings } from '@/types/shop';
import { SelectField } from '../ui/form/ChoiceFields';
import { FormScreen } from '../ui/form/FormScreen';
import { leadsTo, TextField } from '../ui/form/TextFields';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { PARISH_OPTIONS } from '../wedding/labels';
import { Bill } from './Bill';
import { NewCartChanges } from './CartChanges';

export function CheckoutForm({ settings }: { settings: ShopSettings }): ReactNode {
  const { lines, address } = useCart();
  const navigation = useNavigation();
  const form = useZodForm(
    addressForm,
    {
      recipient: '',
      street: '',
      town: '',
      parish: '',
      ...address,
      phone: formatPhone(address?.phone ?? ''),
      directions: address?.directions ?? '',
    },
    (typed) => checkOut(lines, settings.delivery_jmd, typed, () => navigation.isFocused()),
  );
  const { control } = form;
  const amount = formatMoney(subtotalOf(lines) + settings.delivery_jmd);

  return (
    <FormScreen
      form={form}
      title={t('shop.checkout.title')}
      submitLabel={t('payments.pay', { amount })}
    >
      <NewCartChanges />
      <Section title={t('shop.checkout.deliverTo')}>
        <Text tone="muted">
          {t('shop.checkout.islandWide')} {settings.delivery_note}
        </Text>
      </Section>
      <TextField
        control={control}
        name="recipient"
        label={t('shop.checkout.recipient')}
        autoComplete="name"
        autoCapitalize="words"
        {...leadsTo(form, 'phone')}
      />
      <TextField
        control={control}
        name="phone"
        label={t('shop.checkout.phone')}
        inputMode="tel"
        autoComplete="tel"
        {...leadsTo(form, 'street')}
      />
      <TextField
        control={control}
        name="street"
        label={t('shop.checkout.street')}
        autoComplete="street-address"
        autoCapitalize="words"
        {...leadsTo(form, 'town')}
      />
      <TextField
        control={control}
        name="town"
        label={t('shop.checkout.town')}
        textContentType="addressCity"
        autoCapitalize="words"
      />
      <SelectField
        control={control}
        name="parish"
        label={t('shop.checkout.parish')}
        options={PARISH_OPTIONS}
      />
      <TextField
        control={control}
        name="directions"
        label={t('shop.checkout.directions')}
        hint={t('shop.checkout.directionsHint')}
        multiline
        optional
      />
      <Section title={t('shop.checkout.yourOrder')}>
        <Bill lines={lines} deliveryJmd={settings.delivery_jmd} />
      </Section>
      <Notice tint="neutral" icon={ShieldCheck} message={t('shop.checkout.cardPage')} />
    </FormScreen>
  );
}
