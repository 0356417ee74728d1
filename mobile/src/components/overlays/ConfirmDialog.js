import { StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';

import { RADII, SPACING } from '../../constants/theme';
import Button from '../Button';
import Columns from '../Columns';
import Text from '../Text';

/** Closes with true on confirm. Without `confirmLabel` it only informs. */
export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = confirmLabel ? 'Cancel' : 'OK',
  onClose,
}) {
  return (
    <Dialog visible onDismiss={() => onClose(false)} style={styles.dialog}>
      <Dialog.Content style={styles.content}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="secondaryText" style={styles.message}>
          {message}
        </Text>
        <Columns>
          <Button variant="secondary" onPress={() => onClose(false)}>
            {cancelLabel}
          </Button>
          {confirmLabel && <Button onPress={() => onClose(true)}>{confirmLabel}</Button>}
        </Columns>
      </Dialog.Content>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: RADII.sheet },
  content: { gap: SPACING.sm },
  message: { marginBottom: SPACING.md },
});
