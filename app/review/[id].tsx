import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReviewScreen } from '@/components/reviews/ReviewScreen';
import { WithWedding } from '@/components/shell/WithWedding';
import { WithVendor } from '@/components/vendors/WithVendor';
import { STARS } from '@/domain/reviews';
import { t } from '@/i18n';

export default function ReviewRoute(): ReactNode {
  const params = useLocalSearchParams<{ rating?: string }>();
  const rating = STARS.find((stars) => stars === Number(params.rating)) ?? 0;
  const title = t('reviews.write');
  return (
    <WithWedding screenTitle={title}>
      {() => (
        <WithVendor screenTitle={title}>
          {(vendor) => <ReviewScreen vendor={vendor} rating={rating} />}
        </WithVendor>
      )}
    </WithWedding>
  );
}
