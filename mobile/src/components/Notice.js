import { StyleSheet } from 'react-native';

import { RADII, SPACING, TONES, TOUCH_SIZE } from '../constants/theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

/** A tinted message. `action` is an optional `{ label, onPress }`. */
export default function Notice({ tone = 'warning', icon = 'information-outline', action, children }) {
  const { color, backgroundColor } = TONES[tone];
  return (
    <Row style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={18} style={{ color }} />
      <Text variant="small" style={[styles.message, { color }]}>
        {children}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="small" weight="bold" style={{ color }}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, borderRadius: RADII.control },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    marginRight: -SPACING.md,
    borderRadius: RADII.control,
  },
});
