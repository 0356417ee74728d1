import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING, TOUCH_SIZE } from '../constants/theme';
import Button from './Button';
import Icon from './Icon';
import Row, { Fill } from './Row';
import Text from './Text';

/**
 * A white card. With `title` and `icon` it has a section header, where `action` is `{ label, onPress, name? }` and
 * `name` replaces a short label for screen readers. With `isList`, its children are rows that reach the card's edges.
 */
export default function Card({ title, icon, action, isList = false, style, children }) {
  return (
    <View style={[styles.card, style]}>
      {Boolean(title) && (
        <Row style={styles.header}>
          <Icon name={icon} color="primary" />
          <Fill>
            <Text variant="heading" role="heading">
              {title}
            </Text>
          </Fill>
          {action && (
            <Button variant="link" aria-label={action.name} onPress={action.onPress}>
              {action.label}
            </Button>
          )}
        </Row>
      )}
      <View style={isList ? !title && styles.untitledList : [styles.body, title && styles.titledBody]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: COLORS.card,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.border,
    overflow: 'hidden',
  },
  header: { minHeight: TOUCH_SIZE, paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  body: { gap: SPACING.sm, padding: SPACING.md },
  titledBody: { paddingTop: 0 },
  // Hides the top border of the first row.
  untitledList: { marginTop: -1 },
});
