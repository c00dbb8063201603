import type { ReactNode } from 'react';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { MessagesButton } from '../chat/MessagesButton';
import { BellButton } from '../notifications/BellButton';
import { Screen, type ScreenProps } from '../ui/Screen';

/** By itself, as watching for focus draws the watcher a second time. */
function FreshOnFocus({ topics }: { topics: readonly string[] }): null {
  useFreshOnFocus(topics);
  return null;
}

interface Props extends Omit<ScreenProps, 'left' | 'inTabs'> {
  /** The queries to refresh on coming back to this tab. */
  topics?: readonly string[];
}

/** The frame that every tab shares. */
export function TabScreen({ right, topics, children, ...props }: Props): ReactNode {
  return (
    <Screen
      inTabs
      left={<MessagesButton />}
      right={
        <>
          <BellButton />
          {right}
        </>
      }
      {...props}
    >
      {topics && <FreshOnFocus topics={topics} />}
      {children}
    </Screen>
  );
}
