import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Vendor } from '@/types/catalogue';
import { Text } from '../ui/Text';
import { Rating } from '../vendors/Rating';
import { VendorPhoto } from '../vendors/VendorPhoto';

export function ReviewedVendor({ vendor }: { vendor: Vendor }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <VendorPhoto vendor={vendor} className="h-16 w-16 rounded-xl" />
      <View className="flex-1 gap-0.5">
        <Text variant="header" level={2}>
          {vendor.name}
        </Text>
        <Rating vendor={vendor} withCount />
      </View>
    </View>
  );
}
