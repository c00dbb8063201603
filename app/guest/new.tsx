import type { ReactNode } from 'react';
import { GuestForm } from '@/components/guests/GuestForm';
import { WithWedding } from '@/components/shell/WithWedding';
import { t } from '@/i18n';

export default function NewGuestRoute(): ReactNode {
  return (
    <WithWedding screenTitle={t('guests.form.newTitle')}>
      {(wedding) => <GuestForm wedding={wedding} />}
    </WithWedding>
  );
}
