import type { ReactNode } from 'react';
import { VendorDetail } from '@/components/vendors/VendorDetail';
import { WithVendor } from '@/components/vendors/WithVendor';
import { t } from '@/i18n';

export default function VendorRoute(): ReactNode {
  return (
    <WithVendor screenTitle={t('vendors.detailTitle')}>
      {(vendor) => <VendorDetail key={vendor.id} vendor={vendor} />}
    </WithVendor>
  );
}
