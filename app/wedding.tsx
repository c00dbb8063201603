import type { ReactNode } from 'react';
import { WithWedding } from '@/components/shell/WithWedding';
import { WeddingForm } from '@/components/wedding/WeddingForm';
import { t } from '@/i18n';

export default function WeddingRoute(): ReactNode {
  return (
    <WithWedding screenTitle={t('wedding.details')}>
      {(wedding) => <WeddingForm wedding={wedding} />}
    </WithWedding>
  );
}
