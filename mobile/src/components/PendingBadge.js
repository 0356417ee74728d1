import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { useIsSyncDelayed } from '../hooks/useIsSyncDelayed';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** Marks a record that has a change in the outbox. A change that syncs at once is not marked, so nothing flashes. */
export default function PendingBadge({ record }) {
  const isDelayed = useIsSyncDelayed(Boolean(record.isPending));
  if (!isDelayed) {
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
