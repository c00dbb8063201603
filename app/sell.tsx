import type { ReactNode } from 'react';
import { NewListing } from '@/components/selling/NewListing';
import { WithSeller } from '@/components/selling/WithSeller';
import { t } from '@/i18n';

export default function SellRoute(): ReactNode {
  return (
    <WithSeller screenTitle={t('selling.title')}>
      {(sellerId) => <NewListing sellerId={sellerId} />}
    </WithSeller>
  );
}
