import type { ReactNode } from 'react';
import { Screen, type ScreenProps } from '../ui/Screen';

/** The frame that every tab shares. */
export function TabScreen(props: Omit<ScreenProps, 'left' | 'inTabs'>): ReactNode {
  return <Screen inTabs left={null} {...props} />;
}
