import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboard(onChange) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((name) => Keyboard.addListener(name, onChange));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Returns 0 while the keyboard is closed. On Android the height excludes the bottom inset. */
export function useKeyboardHeight() {
  return useSyncExternalStore(subscribeToKeyboard, () => (Keyboard.isVisible() ? Keyboard.metrics().height : 0));
}
