import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, RefAttributes } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

const PADDING = { padding: 16 };
const FROM_THE_TOP = { disabled: true };

/** A long list with the margins of a `Page`. */
export function List<Item>({
  className,
  ...rest
}: FlashListProps<Item> & RefAttributes<FlashListRef<Item>>): ReactNode {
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
