import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { COLORS, RADII, SPACING, TOUCH_SIZE } from '../constants/theme';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

const FOOTER_CLEARANCE = 92;

function ToastMessage({ type, text1, isVisible, hide, props: { action } }) {
  function handleActionPress() {
    hide();
    action.onPress();
  }

  return (
    <Row
      role="alert"
      aria-live="polite"
      aria-hidden={!isVisible}
      style={[styles.toast, type === 'error' && styles.error]}
    >
      <Icon name={type === 'error' ? 'alert-circle-outline' : 'check-circle-outline'} color="white" />
      <Text variant="small" color="white" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Touchable disabled={!isVisible} onPress={handleActionPress} style={styles.action}>
          <Text variant="small" weight="bold" color="white">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const renderToast = (toast) => <ToastMessage {...toast} />;
const TOAST_CONFIG = { success: renderToast, error: renderToast };

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS.
  const bottomOffset = insets.bottom + useKeyboardHeight() + FOOTER_CLEARANCE;
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={bottomOffset} avoidKeyboard={false} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    minHeight: TOUCH_SIZE,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: COLORS.text,
  },
  error: { backgroundColor: COLORS.primaryDark },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md, marginRight: -SPACING.md },
});
