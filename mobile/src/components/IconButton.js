import { StyleSheet } from 'react-native';

import { COLORS, RADII, TOUCH_SIZE } from '../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = { header: 'white', tinted: 'primary', plain: 'slate', outlined: 'slate' };

/** `label` is read by screen readers. `variant` is "header", "tinted", "plain" or "outlined". */
export default function IconButton({ icon, label, variant = 'header', onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, styles[variant]]}>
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
  outlined: { height: 52, width: 52, borderRadius: RADII.control, borderWidth: 1, borderColor: COLORS.outline },
  tinted: { backgroundColor: COLORS.primaryTint },
});
