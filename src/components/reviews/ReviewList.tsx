import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReviews } from '@/hooks/reviews/useReviews';
import type { Vendor } from '@/types/catalogue';
import { List } from '../ui/List';
import { MoreToLoad } from '../ui/MoreToLoad';
import { QueryPage } from '../ui/QueryPage';
import { ReviewCard } from './ReviewCard';
import { ReviewedVendor } from './ReviewedVendor';

export function ReviewList({ vendor }: { vendor: Vendor }): ReactNode {
  const query = useReviews(vendor.id);
  if (!query.data) return <QueryPage query={query} />;
  return (
    <List
      data={query.data}
      keyExtractor={(review) => review.id}
      renderItem={({ item }) => (
        <View className="pt-3">
          <ReviewCard review={item} vendorId={vendor.id} />
        </View>
      )}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      ListHeaderComponent={<ReviewedVendor vendor={vendor} />}
      ListFooterComponent={<MoreToLoad query={query} />}
    />
  );
}
