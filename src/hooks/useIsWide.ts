import { useWindowDimensions } from 'react-native';

/** True where the `md:` classes apply. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= 768;
}
