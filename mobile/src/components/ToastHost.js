import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import ToastMessage from './ToastMessage';
import { useExtraToastOffset, useIsToastInSheet } from './toastPlacement';

const FOOTER_CLEARANCE = 92;

function FloatingToast(toast) {
  return useIsToastInSheet(toast) ? null : <ToastMessage {...toast} />;
}

const renderToast = ({ type, text1, isVisible, props }) => (
  <FloatingToast type={type} message={text1} action={props.action} isVisible={isVisible} />
);
const TOAST_CONFIG = { success: renderToast, error: renderToast };

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS.
  const bottomOffset = insets.bottom + useKeyboardHeight() + FOOTER_CLEARANCE + useExtraToastOffset();
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={bottomOffset} avoidKeyboard={false} />;
}
