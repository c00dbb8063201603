import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useVendor } from '@/hooks/vendors/useVendors';
import type { Vendor } from '@/types/catalogue';
import { WithFetched } from '../shell/WithFetched';
import { VendorGone } from './VendorDetail';

interface Props {
  screenTitle: string;
  children: (vendor: Vendor) => ReactNode;
}

/** Draws a screen for the vendor that the route's `id` names. */
export function WithVendor(props: Props): ReactNode {
  const query = useVendor(useLocalSearchParams<{ id: string }>().id);
  return <WithFetched query={query} gone={<VendorGone />} {...props} />;
}
