import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Line } from '@/domain/chat';
import { useOlderMessages } from '@/hooks/chat/useConversation';
import { useToday } from '@/hooks/useToday';
import { ListCell } from '../ui/ListCell';
import { MoreToLoad } from '../ui/MoreToLoad';
import { Bubble } from './Bubble';

const FROM_THE_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

export function MessageList({ threadId, lines }: { threadId: string; lines: Line[] }): ReactNode {
  const today = useToday();
  const older = useOlderMessages(threadId);
  const list = useRef<FlashListRef<Line>>(null);

  // Someone who writes while reading far back is brought to what they wrote.
  const newest = lines.at(-1)?.message;
  const justWritten = newest && !('number' in newest) && newest.id;
  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd({ animated: false });
  }, [justWritten]);

  return (
    <View className="w-full max-w-page flex-1 self-center">
      <FlashList
        ref={list}
        tabIndex={0}
        data={lines}
        keyExtractor={({ message }) => message.id}
        getItemType={({ message }) => (message.vendorId ? 'card' : 'text')}
        renderItem={({ item }) => <Bubble {...item} today={today} />}
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={FROM_THE_BOTTOM}
        onStartReached={older.loadMore}
        onStartReachedThreshold={0.5}
        ListHeaderComponent={<MoreToLoad query={older} />}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}
