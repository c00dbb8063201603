import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `taken`, Android's Back does this instead of leaving the screen. */
export function useBackButton(taken: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  const handle = useEffectEvent(() => {
    if (!navigation.isFocused()) return false;
    onBack();
    return true;
  });
  useEffect(() => {
    if (!taken || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => handle());
    return () => listener.remove();
  }, [taken]);
}
