import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import Text from '../Text';

/** Shows a field's `error`, or else its `hint`. */
export default function FieldMessage({ error, hint }) {
  if (!error && !hint) {
    return null;
  }
  return (
    <Text variant="small" color={error ? 'primaryPressed' : 'secondaryText'} aria-live="polite" style={styles.message}>
      {error ?? hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs },
});
