import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { Tap } from './Tap';
import { Text } from './Text';

/** A bold title over a part of a screen, with the way to the rest of it. */
export function Section({
  title,
  onSeeAll,
  children,
}: {
  title: string;
  onSeeAll?: () => void;
  children: ReactNode;
}): ReactNode {
  return (
    <View>
      <View className="min-h-11 flex-row items-center justify-between gap-3">
        <Text variant="section" level={2} className="shrink">
          {title}
        </Text>
        {onSeeAll && (
          <Tap
            onPress={onSeeAll}
            aria-label={`${t('common.seeAll')}: ${title}`}
            className="items-end"
          >
            <Text variant="control" tone="accent">
              {t('common.seeAll')}
            </Text>
          </Tap>
        )}
      </View>
      {children}
    </View>
  );
}

/** The small capitals over a group of rows. Children go at the end of its line. */
export function GroupLabel({
  label,
  children,
}: {
  label: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View className="flex-row items-center justify-between gap-3 pt-1">
      <Text variant="label" level={2} className="shrink">
        {label}
      </Text>
      {children}
    </View>
  );
}
