import { ActivityIndicator, StyleSheet } from 'react-native';

import { COLORS, RADII, SPACING, TOUCH_SIZE } from '../constants/theme';
import { useServices } from '../context/ServicesContext';
import { lockFooters } from './footerLock';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const CONTENT_COLORS = { primary: 'white', secondary: 'slate', link: 'primaryPressed' };

/** `variant` is "primary", "secondary" or "link". Unlike Paper's Button, a long label wraps and is never cut off. */
export default function Button({
  variant = 'primary',
  icon,
  isLoading = false,
  disabled = false,
  style,
  children,
  onPress,
  ...props
}) {
  const { timers } = useServices();
  const color = disabled ? 'secondaryText' : CONTENT_COLORS[variant];

  function handlePress() {
    lockFooters(timers);
    return onPress();
  }

  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
      onPress={handlePress}
      {...props}
    >
      {isLoading ? <ActivityIndicator color={COLORS[color]} /> : icon && <Icon name={icon} color={color} />}
      <Text
        variant={variant === 'link' ? 'small' : 'heading'}
        weight={variant === 'link' ? 'medium' : 'bold'}
        color={color}
        style={styles.label}
      >
        {children}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    minWidth: TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  primary: { backgroundColor: COLORS.primary },
  secondary: { backgroundColor: COLORS.card, borderWidth: 1, borderColor: COLORS.outline },
  link: { minHeight: TOUCH_SIZE },
  disabled: { backgroundColor: COLORS.border, borderWidth: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
