import type { ReactNode } from 'react';
import { NewListing } from '@/components/selling/NewListing';
import { WithAccount } from '@/components/shell/WithAccount';
import { t } from '@/i18n';

export default function SellRoute(): ReactNode {
  return (
    <WithAccount screenTitle={t('selling.title')}>
      {(sellerId) => <NewListing sellerId={sellerId} />}
    </WithAccount>
  );
}
