import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function watchKeyboard(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

/** For what appears while the keyboard is already up, which `KeyboardAvoidingView` misses. */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(watchKeyboard, () =>
    Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0,
  );
}
