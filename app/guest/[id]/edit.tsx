import type { ReactNode } from 'react';
import { GuestForm } from '@/components/guests/GuestForm';
import { WithRecord } from '@/components/shell/WithRecord';
import { t } from '@/i18n';

export default function EditGuestRoute(): ReactNode {
  return (
    <WithRecord table="guests" screenTitle={t('guests.form.editTitle')}>
      {(guest, wedding) => <GuestForm wedding={wedding} guest={guest} />}
    </WithRecord>
  );
}
