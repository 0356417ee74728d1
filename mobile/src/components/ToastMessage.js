import { StyleSheet } from 'react-native';
import Toast from 'react-native-toast-message';

import { COLORS, RADII, SPACING, TOUCH_SIZE } from '../constants/theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

export default function ToastMessage({ type, message, action, isVisible }) {
  function handleActionPress() {
    Toast.hide();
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
        {message}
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
