import { StyleSheet } from 'react-native';

import { COLORS, RADII, TOUCH_SIZE } from '../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = { header: 'white', tinted: 'primary', plain: 'slate' };

/** `label` is read by screen readers. `variant` is "header", "tinted" or "plain". */
export default function IconButton({ icon, label, variant = 'header', onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, variant === 'tinted' && styles.tinted]}>
      <Icon name={icon} size={24} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: { backgroundColor: COLORS.primaryTint },
});
