import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { formatDayOf } from '@/store/clock';
import { gate } from '@/store/gate';
import type { Review } from '@/types/directory';
import { ReportSheet } from '../safety/ReportSheet';
import { Card } from '../ui/Card';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { Stars } from './Stars';

export function ReviewCard({ review, vendorId }: { review: Review; vendorId: string }): ReactNode {
  // An id, as a list may hand this card to another review while its sheet is open.
  const [reportedId, setReportedId] = useState<string>();
  const { mine, author_name: name } = review;
  return (
    <Card className="px-3.5 pt-3">
      <View className="flex-row items-center justify-between gap-3 pb-1">
        <Text variant="strong" className="shrink">
          {name}
        </Text>
        <Stars rating={review.rating} />
      </View>
      <Text tone="muted" selectable>
        {review.text}
      </Text>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="caption">{formatDayOf(review.created_at, 'monthYear')}</Text>
        <Tap
          aria-label={mine ? t('reviews.edit') : t('reviews.reportBy', { name })}
          onPress={() =>
            mine
              ? router.push(`/review/${vendorId}`)
              : gate('account', () => setReportedId(review.id))
          }
          className="items-end"
        >
          <Text variant="control" tone={mine ? 'accent' : 'muted'}>
            {t(mine ? 'common.edit' : 'reviews.report')}
          </Text>
        </Tap>
      </View>
      {!!reportedId && (
        <ReportSheet kind="review" targetId={reportedId} onClose={() => setReportedId(undefined)} />
      )}
    </Card>
  );
}
