import type { ReactNode } from 'react';
import { VendorImport } from '@/components/lists/VendorImport';
import { WithFetched } from '@/components/shell/WithFetched';
import { useKnownVendors } from '@/hooks/lists/useVendorImport';
import { t } from '@/i18n';

export default function VendorImportRoute(): ReactNode {
  return (
    <WithFetched query={useKnownVendors()} screenTitle={t('lists.vendors.title')}>
      {(known) => <VendorImport known={known} />}
    </WithFetched>
  );
}
