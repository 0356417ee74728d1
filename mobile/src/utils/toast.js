import Toast from 'react-native-toast-message';

import { getErrorMessage } from './AppError';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

/** `action` is an optional `{ label, onPress }`, such as Undo. */
export function showToast(message, action) {
  const visibilityTime = action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type: 'success', text1: message, props: { action }, visibilityTime });
}

export function showWarningToast(message, action) {
  Toast.show({ type: 'error', text1: message, props: { action }, visibilityTime: LONG_DURATION_MS });
}

export function hideToast() {
  Toast.hide();
}

export function showErrorToast(error) {
  showWarningToast(getErrorMessage(error));
}
