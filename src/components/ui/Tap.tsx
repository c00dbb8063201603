import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

/** Anything that can be pressed: big enough for a thumb, and it shows the press. */
export function Tap({ className, ...rest }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={twMerge('min-h-11 min-w-11 justify-center active:opacity-60', className)}
      {...rest}
    />
  );
}
