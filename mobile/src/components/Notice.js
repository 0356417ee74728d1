import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, TONES, TOUCH_SIZE } from '../constants/theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A tinted message. `action` and `link` are an optional `{ label, onPress }`: a button at the end, and a line under the
 * message that makes all of it pressable. `onDismiss` adds a close button.
 */
export default function Notice({ tone = 'warning', icon = 'information-outline', action, link, onDismiss, children }) {
  const { color, backgroundColor } = TONES[tone];
  const Message = link ? Touchable : View;
  return (
    <Row style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={18} style={{ color }} />
      <Message onPress={link?.onPress} style={styles.message}>
        <Text variant="small" style={{ color }}>
          {children}
        </Text>
        {link && (
          <Text variant="small" weight="medium" style={[styles.link, { color }]}>
            {link.label}
          </Text>
        )}
      </Message>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="small" weight="bold" style={{ color }}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <Touchable aria-label="Dismiss" onPress={onDismiss} style={styles.action}>
          <Icon name="close" size={24} style={{ color }} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, borderRadius: RADII.control },
  message: { flex: 1, paddingVertical: 10 },
  link: { textDecorationLine: 'underline' },
  action: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    marginRight: -SPACING.md,
    borderRadius: RADII.control,
  },
});
