import { StyleSheet, View } from 'react-native';

import Pill from '../../components/Pill';
import Text from '../../components/Text';
import { SPACING } from '../../constants/theme';

/** The end of a ListRow: a formatted amount above an optional Pill with the props `status`. */
export default function RowAmount({ value, status }) {
  return (
    <View style={styles.column}>
      <Text weight="medium">{value}</Text>
      {status && <Pill {...status} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end', gap: SPACING.xs },
});
