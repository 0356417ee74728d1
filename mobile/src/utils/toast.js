import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from './AppError';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

/** Only Android announces the toast's `aria-live` region. */
function announceMessage(message) {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }
}

function presentToast({ type, message, action, visibilityTime }) {
  Toast.show({ type, text1: message, props: { action }, visibilityTime, onShow: () => announceMessage(message) });
}

/** `action` is an optional `{ label, onPress }`, such as Undo. */
export function showToast(message, action) {
  const visibilityTime = action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  presentToast({ type: 'success', message, action, visibilityTime });
}

export function showWarningToast(message, action) {
  presentToast({ type: 'error', message, action, visibilityTime: LONG_DURATION_MS });
}

export function hideToast() {
  Toast.hide();
}

export function showErrorToast(error) {
  showWarningToast(getErrorMessage(error));
}
