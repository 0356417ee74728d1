import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import Text from '../../components/Text';
import { COLORS, SPACING } from '../../constants/theme';

const CHART_HEIGHT = 124;
const AXIS_HEIGHT = 22;
const MAX_BAR_WIDTH = 48;
const BAR_WIDTH_RATIO = 0.7;
// Keeps a small value visible beside a very large one.
const MIN_HEIGHT_RATIO = 0.025;

function Bars({ bars, width, selectedId }) {
  const maxValue = Math.max(...bars.map((bar) => bar.value));
  const columnWidth = width / bars.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const data = bars.map(({ id, value }) => ({
    value: value === 0 ? 0 : Math.max(value / maxValue, MIN_HEIGHT_RATIO) * CHART_HEIGHT,
    frontColor: id === selectedId ? COLORS.primary : COLORS.slate,
  }));
  return (
    <BarChart
      data={data}
      maxValue={CHART_HEIGHT}
      height={CHART_HEIGHT}
      width={width}
      barWidth={barWidth}
      spacing={columnWidth - barWidth}
      initialSpacing={(columnWidth - barWidth) / 2}
      endSpacing={0}
      barBorderTopLeftRadius={3}
      barBorderTopRightRadius={3}
      hideAxesAndRules
      xAxisThickness={0}
      yAxisThickness={0}
      yAxisLabelWidth={0}
      yAxisExtraHeight={0}
      animationDuration={0}
      disablePress
      disableScroll
    />
  );
}

/** `bars` are `{ id, value, axisLabel }`, and at least one value is positive. A bar's whole column selects it. */
export default function SelectableBarChart({ bars, description, selectedId, onSelect }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && <Bars bars={bars} width={width} selectedId={selectedId} />}
      <View style={[StyleSheet.absoluteFill, styles.columns]}>
        {bars.map(({ id, axisLabel }) => (
          <Pressable key={id} accessible={false} tabIndex={-1} onPress={() => onSelect(id)} style={styles.column}>
            <View style={styles.baseline} />
            <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.15} style={styles.axisLabel}>
              {axisLabel}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT + AXIS_HEIGHT },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  baseline: { alignSelf: 'stretch', height: CHART_HEIGHT + 1, borderBottomWidth: 1, borderColor: COLORS.outline },
  axisLabel: { width: 48, textAlign: 'center', pointerEvents: 'none' },
});
