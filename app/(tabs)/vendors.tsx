import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TabScreen } from '@/components/shell/TabScreen';
import { Directory } from '@/components/vendors/Directory';
import { isVendorCategory } from '@/components/vendors/labels';
import { t } from '@/i18n';

export default function VendorsRoute(): ReactNode {
  const { category } = useLocalSearchParams<{ category?: string }>();
  return (
    <TabScreen title={t('vendors.title')}>
      <Directory linked={isVendorCategory(category) ? category : undefined} />
    </TabScreen>
  );
}
