import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboard(onChange) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((name) => Keyboard.addListener(name, onChange));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useKeyboardVisibility() {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}
