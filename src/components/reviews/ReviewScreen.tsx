import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useHiredItem } from '@/hooks/budget/useBudget';
import { useOwnReview } from '@/hooks/reviews/useReviews';
import { t } from '@/i18n';
import type { Vendor } from '@/types/catalogue';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryPage } from '../ui/QueryPage';
import { Screen } from '../ui/Screen';
import { ReviewForm } from './ReviewForm';

/** The form, for a couple who have hired the vendor or still have a review to take down. */
export function ReviewScreen({ vendor, rating }: { vendor: Vendor; rating: number }): ReactNode {
  const hired = useHiredItem(vendor.id);
  const own = useOwnReview(vendor.id);
  if (own.data || (hired && own.data === null))
    return <ReviewForm vendor={vendor} review={own.data} rating={rating} />;
  return (
    <Screen title={t('reviews.write')}>
      <QueryPage
        query={own}
        empty={
          <EmptyState
            picture={Star}
            title={t('reviews.notHired.title')}
            message={t('reviews.notHired.message')}
          >
            <Button
              label={t('reviews.notHired.action')}
              onPress={() => router.dismissTo(`/vendor/${vendor.id}`)}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
