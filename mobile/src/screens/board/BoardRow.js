import { isReadyForQuote } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { RowFrame } from '../../components/lists/ListRow';
import PendingBadge from '../../components/PendingBadge';
import Pill from '../../components/Pill';
import PlateBadge from '../../components/PlateBadge';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { ORDER_STATUS_DISPLAY } from '../../constants/labels';
import { selectOrderCustomer, selectOrderVehicle } from '../../store/recordSelectors';
import { formatCount } from '../../utils/numberFormat';
import { countDaysInShop, isOrderLate } from '../../utils/orderTiming';
import { formatPlate, joinDetails } from '../../utils/textFormat';

const READY_FOR_QUOTE_DISPLAY = { label: 'Ready for quote', tone: 'warning' };

function BoardRow({ order, now }) {
  const navigation = useNavigation();
  const customer = useSelector((state) => selectOrderCustomer(state, order));
  const vehicle = useSelector((state) => selectOrderVehicle(state, order));
  const isLate = isOrderLate(order, now);
  const dayCount = countDaysInShop(order, now);

  return (
    <RowFrame onPress={() => navigation.navigate('Order', { orderId: order.id })} style={styles.row}>
      <Row>
        <PlateBadge plate={formatPlate(vehicle)} />
        <Fill>
          <Text weight="medium" numberOfLines={1}>
            {vehicle.make} {vehicle.model}
          </Text>
        </Fill>
        <Text
          variant="small"
          color={isLate ? 'primaryPressed' : 'secondaryText'}
          weight={isLate ? 'medium' : undefined}
        >
          {joinDetails(isLate && 'Late', dayCount === 0 ? 'Today' : formatCount(dayCount, 'day'))}
        </Text>
      </Row>
      <Row>
        <Fill>
          <Text variant="small" color="secondaryText" numberOfLines={1}>
            {customer.name}
          </Text>
        </Fill>
        <PendingBadge record={order} />
        <Pill {...(isReadyForQuote(order) ? READY_FOR_QUOTE_DISPLAY : ORDER_STATUS_DISPLAY[order.status])} />
      </Row>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
});

export default memo(BoardRow);
