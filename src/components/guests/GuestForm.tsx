import type { ReactNode } from 'react';
import { GUEST_SIDES, guestForm } from '@/domain/guests';
import { MAX_ALLOWANCE } from '@/domain/invitation';
import { formatPhone } from '@/domain/phone';
import { useZodForm } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { createRecords, updateRecord } from '@/store/plan';
import type { Guest, Wedding } from '@/types/plan';
import { SegmentsField, StepperField } from '../ui/form/ChoiceFields';
import { FormScreen } from '../ui/form/FormScreen';
import { EmailField, leadsTo, TextField } from '../ui/form/TextFields';
import { sideLabel } from './labels';

export function GuestForm({ wedding, guest }: { wedding: Wedding; guest?: Guest }): ReactNode {
  const confirmed = guest?.party_count ?? 0;
  const form = useZodForm(
    guestForm.extend({
      allowance: guestForm.shape.allowance.min(confirmed, `allowance_below_party:${confirmed}`),
    }),
    {
      name: guest?.name ?? '',
      email: guest?.email ?? '',
      phone: formatPhone(guest?.phone ?? ''),
      side: guest?.side ?? 'shared',
      allowance: guest?.allowance ?? 1,
    },
    async (fields) => {
      await (guest ? updateRecord('guest', guest.id, fields) : createRecords('guest', [fields]));
      goBack('/plan?tool=guests');
    },
  );
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={t(guest ? 'guests.form.editTitle' : 'guests.form.newTitle')}
      offlineMessage={t('shell.offlinePlanning')}
    >
      <TextField
        control={control}
        name="name"
        label={t('guests.form.name')}
        autoFocus={!guest}
        autoCapitalize="words"
        autoComplete="off"
        {...leadsTo(form, 'email')}
      />
      <EmailField
        control={control}
        name="email"
        label={t('guests.form.email')}
        autoComplete="off"
        optional
        {...leadsTo(form, 'phone')}
      />
      <TextField
        control={control}
        name="phone"
        label={t('guests.form.phone')}
        hint={t('guests.form.phoneHint')}
        inputMode="tel"
        autoComplete="off"
        optional
      />
      <SegmentsField
        control={control}
        name="side"
        label={t('guests.form.side')}
        options={GUEST_SIDES.map((value) => ({ value, label: sideLabel(value, wedding) }))}
      />
      <StepperField
        control={control}
        name="allowance"
        label={t('guests.form.allowance')}
        hint={t('guests.form.allowanceHint')}
        max={MAX_ALLOWANCE}
      />
    </FormScreen>
  );
}
