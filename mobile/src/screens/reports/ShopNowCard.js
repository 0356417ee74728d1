import { OPEN_STATUSES } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { ORDER_STATUS_DISPLAY } from '../../constants/labels';
import { CHART_COLORS, RADII, SPACING, TOUCH_SIZE } from '../../constants/theme';
import { formatCount } from '../../utils/numberFormat';
import { filterOpenOrders } from './orderFilters';
import StatusDonut from './StatusDonut';

const MAX_DONUT_RADIUS = 80;

function LegendRow({ segment: { label, value, color }, onPress }) {
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.legendRow}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Fill>
        <Text variant="small">{label}</Text>
      </Fill>
      <Text weight="bold">{value}</Text>
      <Icon name="chevron-right" size={18} />
    </Touchable>
  );
}

export default function ShopNowCard({ openOrders, now }) {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const showOrders = (title, filter) => navigation.navigate('OpenOrders', { title, filter });
  const lateCount = filterOpenOrders(openOrders, { isLate: true }, now).length;
  const segments = OPEN_STATUSES.map((status) => {
    const { label, tone } = ORDER_STATUS_DISPLAY[status];
    return { status, label, color: CHART_COLORS[tone], value: filterOpenOrders(openOrders, { status }).length };
  });

  return (
    <Card title="In the shop now" icon="car-outline">
      <Row style={styles.chartRow}>
        <StatusDonut segments={segments} radius={Math.min(Math.round(width / 6), MAX_DONUT_RADIUS)} />
        <Fill>
          {segments.map((segment) => (
            <LegendRow
              key={segment.status}
              segment={segment}
              onPress={() => showOrders(segment.label, { status: segment.status })}
            />
          ))}
        </Fill>
      </Row>
      {lateCount > 0 && (
        <Notice
          tone="danger"
          icon="clock-alert-outline"
          action={{ label: 'Show late', onPress: () => showOrders('Late', { isLate: true }) }}
        >
          {formatCount(lateCount, 'vehicle is', 'vehicles are')} late.
        </Notice>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chartRow: { gap: SPACING.lg },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: TOUCH_SIZE },
  dot: { width: 10, height: 10, borderRadius: RADII.round },
});
