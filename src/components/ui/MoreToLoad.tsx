import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { describeError, t } from '@/i18n';
import { usePalette } from '@/theme/ThemeScope';
import { TextButton } from './Button';
import { Text } from './Text';

/** The foot of a list that has more to come. */
export function MoreToLoad({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { accent } = usePalette();
  if (!query.hasMore) return null;
  if (!query.error && !query.isPaused)
    return <ActivityIndicator aria-label={t('common.loading')} color={accent} className="p-4" />;
  return (
    <View role="status" className="items-center p-4">
      <Text variant="caption" className="text-center">
        {query.isPaused ? t('common.offlineAdvice') : describeError(query.error)}
      </Text>
      {!query.isPaused && <TextButton label={t('common.tryAgain')} onPress={query.loadMore} />}
    </View>
  );
}
