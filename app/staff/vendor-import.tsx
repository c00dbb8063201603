import type { ReactNode } from 'react';
import { VendorImport } from '@/components/lists/VendorImport';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useKnownVendors } from '@/hooks/lists/useVendorImport';
import { t } from '@/i18n';

export default function VendorImportRoute(): ReactNode {
  const known = useKnownVendors();
  if (known.data) return <VendorImport known={known.data} />;
  return (
    <Screen title={t('lists.vendors.title')}>
      <QueryView query={known}>{() => null}</QueryView>
    </Screen>
  );
}
