import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { COLORS, SPACING } from '../../constants/theme';

/** Covers the content of a DarkScreen with an explanation. With `onRetry` it also offers "Try again". */
export default function DarkMessage({ icon, onRetry, children }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <Icon name={icon} size={48} color="white" />
      <Text color="white" style={styles.message}>
        {children}
      </Text>
      {onRetry && (
        <Button variant="secondary" style={styles.button} onPress={onRetry}>
          Try again
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xxl,
    backgroundColor: COLORS.scrim,
  },
  message: { textAlign: 'center' },
  button: { paddingHorizontal: SPACING.xl },
});
