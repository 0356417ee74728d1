import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import Text from '../../components/Text';
import { COLORS } from '../../constants/theme';
import { formatCount } from '../../utils/numberFormat';

const INNER_RADIUS_RATIO = 0.68;

/** `segments` are `{ label, value, color }`, where `value` counts vehicles. */
export default function StatusDonut({ segments, radius }) {
  const visibleSegments = segments.filter((segment) => segment.value > 0);
  const vehicleCount = segments.reduce((sum, segment) => sum + segment.value, 0);
  const descriptions = visibleSegments.map(({ label, value }) => `${label}: ${value}`);

  return (
    <View accessible role="img" aria-label={[formatCount(vehicleCount, 'vehicle'), ...descriptions].join('; ')}>
      <PieChart
        donut
        data={visibleSegments}
        radius={radius}
        innerRadius={radius * INNER_RADIUS_RATIO}
        innerCircleColor={COLORS.card}
      />
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <Text variant="headline" maxFontSizeMultiplier={1.15}>
          {vehicleCount}
        </Text>
        <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.15}>
          {vehicleCount === 1 ? 'vehicle' : 'vehicles'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
