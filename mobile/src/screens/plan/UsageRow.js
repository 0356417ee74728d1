import { StyleSheet, View } from 'react-native';

import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { COLORS, RADII, SPACING } from '../../constants/theme';

/** A plan's `limit`. With `count` it also shows how much is used, which can be over the limit after a downgrade. */
export default function UsageRow({ label, count, limit }) {
  const hasCount = count !== undefined;
  const usageText = count > limit ? `${count}, over the limit of ${limit}` : `${count} of ${limit}`;
  const value = hasCount ? usageText : `Up to ${limit}`;
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.usage}>
      <Row>
        <Fill>
          <Text>{label}</Text>
        </Fill>
        <Text weight="medium">{value}</Text>
      </Row>
      {hasCount && (
        <View style={styles.track}>
          <View
            style={[styles.bar, count > limit && styles.overLimit, { width: `${Math.min(count / limit, 1) * 100}%` }]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  usage: { gap: 6, marginTop: SPACING.xs },
  track: { borderRadius: RADII.round, backgroundColor: COLORS.border },
  bar: { height: SPACING.sm, borderRadius: RADII.round, backgroundColor: COLORS.slate },
  overLimit: { backgroundColor: COLORS.primary },
});
