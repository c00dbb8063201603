import { useNavigation, type Href } from 'expo-router';
import { goBack } from '@/lib/navigation';

/** Leaves after a save, unless the screen was closed while that save was on the way. */
export function useLeave(fallback: Href): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) goBack(fallback);
  };
}
