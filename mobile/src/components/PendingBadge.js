import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** Marks a record that has a change in the outbox. It renders nothing for other records. */
export default function PendingBadge({ record }) {
  if (!record.isPending) {
    return null;
  }
  return (
    <Row style={styles.badge}>
      <Icon name="cloud-upload-outline" size={15} />
      <Text variant="caption" color="secondaryText">
        Pending sync
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { gap: SPACING.xs },
});
