import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import Avatar from './Avatar';
import Button from './Button';
import Text from './Text';

/** Fills a list or screen that has nothing to show. `action` and `link` are an optional `{ label, icon?, onPress }`. */
export default function EmptyState({ icon, title, message, action, link }) {
  return (
    <View style={styles.container}>
      <Avatar icon={icon} size={88} />
      <Text variant="title" role="heading" style={styles.text}>
        {title}
      </Text>
      <Text color="secondaryText" style={styles.text}>
        {message}
      </Text>
      {action && (
        <Button icon={action.icon} onPress={action.onPress} style={styles.action}>
          {action.label}
        </Button>
      )}
      {link && (
        <Button variant="link" icon={link.icon} onPress={link.onPress}>
          {link.label}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.xl },
  text: { textAlign: 'center' },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
