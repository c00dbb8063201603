import type { ReactNode } from 'react';
import { GuestImport } from '@/components/lists/GuestImport';
import { WithWedding } from '@/components/shell/WithWedding';
import { t } from '@/i18n';

export default function GuestImportRoute(): ReactNode {
  return (
    <WithWedding screenTitle={t('lists.guests.title')}>
      {(wedding) => <GuestImport wedding={wedding} />}
    </WithWedding>
  );
}
