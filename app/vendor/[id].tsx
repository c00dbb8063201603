import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { WithFetched } from '@/components/shell/WithFetched';
import { VendorDetail, VendorGone } from '@/components/vendors/VendorDetail';
import { useVendor } from '@/hooks/vendors/useVendors';
import { t } from '@/i18n';

export default function VendorRoute(): ReactNode {
  const query = useVendor(useLocalSearchParams<{ id: string }>().id);
  return (
    <WithFetched query={query} screenTitle={t('vendors.detailTitle')} gone={<VendorGone />}>
      {(vendor) => <VendorDetail vendor={vendor} />}
    </WithFetched>
  );
}
