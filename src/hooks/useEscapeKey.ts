import { useEffect } from 'react';
import { Platform } from 'react-native';

/** A browser's counterpart of Android's Back. */
export function useEscapeKey(onEscape: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !onEscape) return;
    const listener = ({ key }: KeyboardEvent): void => (key === 'Escape' ? onEscape() : undefined);
    document.addEventListener('keyup', listener);
    return () => document.removeEventListener('keyup', listener);
  }, [onEscape]);
}
