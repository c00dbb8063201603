import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { t } from '@/i18n';
import { RowGroup } from './Card';

export function Bone({ className }: { className: string }): ReactNode {
  return <View className={twMerge('rounded-full bg-sunken', className)} />;
}

/** The outline of what is loading: `Bone`s, or by default a few rows. */
export function Skeleton({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {children ?? (
        <RowGroup>
          {['w-2/3', 'w-1/2', 'w-3/4', 'w-2/5'].map((width) => (
            <View key={width} className="flex-row items-center gap-3 p-3.5">
              <Bone className="h-10 w-10" />
              <View className="flex-1 gap-2">
                <Bone className={`h-3.5 ${width}`} />
                <Bone className="h-3 w-1/3" />
              </View>
            </View>
          ))}
        </RowGroup>
      )}
    </View>
  );
}
