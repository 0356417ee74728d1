import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import Text from '../../components/Text';
import { COLORS } from '../../constants/theme';

const CHART_HEIGHT = 124;
const AXIS_HEIGHT = 22;
const MAX_BAR_WIDTH = 48;
const BAR_WIDTH_RATIO = 0.7;
// Keeps a small value visible beside a very large one.
const MIN_BAR_HEIGHT = 3;

/** Returns the height of each bar in dp, which is negative below the baseline, and the `baselineOffset` from the top. */
function scaleBars(bars) {
  const values = bars.map((bar) => bar.value);
  const valueRange = Math.max(0, ...values) - Math.min(0, ...values);
  const scalableHeight = CHART_HEIGHT - 2 * MIN_BAR_HEIGHT;
  const heights = values.map((value) => Math.sign(value) * MIN_BAR_HEIGHT + (value / valueRange) * scalableHeight);
  return { heights, baselineOffset: CHART_HEIGHT + Math.min(0, ...heights) };
}

function Bars({ bars, scale: { heights, baselineOffset }, width, selectedId }) {
  const columnWidth = width / bars.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const data = bars.map(({ id }, index) => ({
    value: heights[index],
    frontColor: id === selectedId ? COLORS.primary : COLORS.slate,
  }));
  return (
    <BarChart
      data={data}
      maxValue={baselineOffset}
      height={baselineOffset}
      noOfSections={1}
      noOfSectionsBelowXAxis={1}
      negativeStepHeight={CHART_HEIGHT - baselineOffset}
      negativeStepValue={CHART_HEIGHT - baselineOffset}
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

/** `bars` are `{ id, value, axisLabel }`, and at least one value is not 0. A bar's whole column selects it. */
export default function SelectableBarChart({ bars, description, selectedId, onSelect }) {
  const [width, setWidth] = useState(0);
  const scale = scaleBars(bars);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && <Bars bars={bars} scale={scale} width={width} selectedId={selectedId} />}
      <View style={[StyleSheet.absoluteFill, styles.columns]}>
        {bars.map(({ id, axisLabel }) => (
          <Pressable key={id} accessible={false} tabIndex={-1} onPress={() => onSelect(id)} style={styles.column}>
            <View style={[styles.baseline, { height: scale.baselineOffset + 1 }]} />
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
  column: { flex: 1, alignItems: 'center', justifyContent: 'space-between' },
  baseline: { alignSelf: 'stretch', borderBottomWidth: 1, borderColor: COLORS.outline },
  axisLabel: { width: 48, textAlign: 'center', pointerEvents: 'none' },
});
