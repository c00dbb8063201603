import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import type { VendorSummary } from '@/types/catalogue';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function Rating({
  vendor,
  withCount,
}: {
  vendor: VendorSummary;
  withCount?: boolean;
}): ReactNode {
  if (vendor.review_count === 0)
    return withCount && <Text variant="caption">{t('vendors.noReviews')}</Text>;
  const average = vendor.avg_rating.toFixed(1);
  const reviews = t('vendors.reviews', { count: vendor.review_count });
  return (
    <View
      accessible
      role="img"
      aria-label={t('vendors.rated', { average, reviews })}
      className="flex-row flex-wrap items-center gap-x-1"
    >
      <Icon glyph={Star} tone="star" size={14} filled />
      <Text variant="control" maxFontSizeMultiplier={1.3}>
        {average}
      </Text>
      {withCount && (
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          {reviews}
        </Text>
      )}
    </View>
  );
}
