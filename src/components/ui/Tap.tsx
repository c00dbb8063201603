import { createContext, use, useId, type ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { isStrayTap } from '@/lib/doubleTap';

/** Asked at each press, which is dropped if it says no. */
export const TakesTaps = createContext((): boolean => true);

/** Anything that can be pressed: big enough for a thumb, and it shows the press. */
export function Tap({ className, onPress, ...rest }: PressableProps): ReactNode {
  const takesTaps = use(TakesTaps);
  const id = useId();
  return (
    <Pressable
      role="button"
      className={twMerge('min-h-11 min-w-11 justify-center active:opacity-60', className)}
      onPress={(event) => takesTaps() && !isStrayTap(id, event) && onPress?.(event)}
      {...rest}
    />
  );
}
