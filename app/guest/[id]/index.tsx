import type { ReactNode } from 'react';
import { GuestDetail } from '@/components/guests/GuestDetail';
import { WithRecord } from '@/components/shell/WithRecord';
import { t } from '@/i18n';

export default function GuestRoute(): ReactNode {
  return (
    <WithRecord table="guests" screenTitle={t('guests.detail.title')}>
      {(guest, wedding) => <GuestDetail wedding={wedding} guest={guest} />}
    </WithRecord>
  );
}
