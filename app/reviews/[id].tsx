import type { ReactNode } from 'react';
import { ReviewList } from '@/components/reviews/ReviewList';
import { Screen } from '@/components/ui/Screen';
import { WithVendor } from '@/components/vendors/WithVendor';
import { t } from '@/i18n';

export default function ReviewsRoute(): ReactNode {
  const title = t('reviews.title');
  return (
    <WithVendor screenTitle={title}>
      {(vendor) => (
        <Screen title={title}>
          <ReviewList vendor={vendor} />
        </Screen>
      )}
    </WithVendor>
  );
}
