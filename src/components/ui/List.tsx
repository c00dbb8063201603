import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, RefAttributes } from 'react';
import { Platform, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { ListCell } from './ListCell';

const PADDING = { padding: 16 };
const FROM_THE_TOP = { disabled: true };
// The default fills the first screenful two rows at a time, and lays it out after each pair.
const IN_ONE_GO = { initialDrawBatchSize: 12 };
// Left to itself in a browser, a list draws three rows out of sight for each one in view.
const DRAW_DISTANCE = Platform.select({ web: 100 });

/** A long list with the margins of a `Page`. */
export function List<Item>({
  className,
  ...rest
}: FlashListProps<Item> & RefAttributes<FlashListRef<Item>>): ReactNode {
  return (
    <View className={twMerge('w-full max-w-page flex-1 self-center', className)}>
      <FlashList
        CellRendererComponent={ListCell}
        contentContainerStyle={PADDING}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FROM_THE_TOP}
        overrideProps={IN_ONE_GO}
        drawDistance={DRAW_DISTANCE}
        {...rest}
      />
    </View>
  );
}
