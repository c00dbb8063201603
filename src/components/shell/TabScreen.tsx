import type { ReactNode } from 'react';
import { MessagesButton } from '../chat/MessagesButton';
import { BellButton } from '../notifications/BellButton';
import { Screen, type ScreenProps } from '../ui/Screen';

/** The frame that every tab shares. */
export function TabScreen({ right, ...props }: Omit<ScreenProps, 'left' | 'inTabs'>): ReactNode {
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
    />
  );
}
