import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHiredItem } from '@/hooks/budget/useBudget';
import { useOwnReview, useReviews } from '@/hooks/reviews/useReviews';
import { t } from '@/i18n';
import type { Vendor } from '@/types/catalogue';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { QueryView } from '../ui/QueryView';
import { Section } from '../ui/Section';
import { Bone } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { ReviewCard } from './ReviewCard';
import { StarPicker } from './Stars';

const SHOWN = 2;

/** A couple's review of a vendor that they hired, or else the start of the form. */
function YourReview({ vendor: { id, name } }: { vendor: Vendor }): ReactNode {
  const { data: review, isLoading } = useOwnReview(id);
  if (isLoading) return <Bone className="h-28 rounded-2xl" />;
  if (review)
    return (
      <>
        {review.hidden && <Notice message={t('reviews.hidden')} />}
        <ReviewCard
          vendorId={id}
          review={{ ...review, mine: true, author_name: t('reviews.yours') }}
        />
      </>
    );
  return (
    <Card className="gap-2 p-3.5">
      <Text variant="strong">{t('reviews.invitation', { name })}</Text>
      <StarPicker rating={0} onChange={(rating) => router.push(`/review/${id}?rating=${rating}`)} />
      <Button
        look="secondary"
        label={t('reviews.write')}
        onPress={() => router.push(`/review/${id}`)}
      />
    </Card>
  );
}

/** The latest few, on a vendor's page. */
export function VendorReviews({ vendor }: { vendor: Vendor }): ReactNode {
  const hired = !!useHiredItem(vendor.id);
  const latest = useReviews(vendor.id, SHOWN);
  return (
    <Section
      title={t('reviews.title')}
      onSeeAll={
        vendor.review_count > SHOWN ? () => router.push(`/reviews/${vendor.id}`) : undefined
      }
    >
      <View className="gap-3">
        {hired && <YourReview vendor={vendor} />}
        {vendor.review_count > 0 ? (
          <QueryView query={latest} skeleton={<Bone className="h-24 rounded-2xl" />}>
            {(reviews) =>
              reviews
                .filter(({ mine }) => !(mine && hired))
                .map((review) => (
                  <ReviewCard key={review.id} review={review} vendorId={vendor.id} />
                ))
            }
          </QueryView>
        ) : (
          !hired && <Text tone="muted">{t('reviews.none')}</Text>
        )}
      </View>
    </Section>
  );
}
