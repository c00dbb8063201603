import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

const PADDING = { padding: 16 };
const FROM_THE_TOP = { disabled: true };

/** A long list with the margins of a `Page`. */
export function List<Item>({ className, ...rest }: FlashListProps<Item>): ReactNode {
  return (
    <View className={twMerge('w-full max-w-page flex-1 self-center', className)}>
      <FlashList
        contentContainerStyle={PADDING}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FROM_THE_TOP}
        {...rest}
      />
    </View>
  );
}
