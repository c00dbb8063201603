import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

/** Holds a screen's search and filters above whatever scrolls. */
export function Toolbar({ className, ...rest }: ViewProps): ReactNode {
  return (
    <View className={twMerge('w-full max-w-page self-center px-4 pt-3', className)} {...rest} />
  );
}
