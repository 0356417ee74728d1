import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import PendingBadge from '../../components/PendingBadge';
import Pill from '../../components/Pill';
import PlateBadge from '../../components/PlateBadge';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { SPACING, TOUCH_SIZE } from '../../constants/theme';
import { useCompany } from '../../hooks/useCompany';
import { selectOrderCustomer, selectOrderVehicle } from '../../store/recordSelectors';
import { startPhoneCall } from '../../utils/contactLinks';
import { formatDayAndTime } from '../../utils/dateFormat';
import { formatVehicleName, joinDetails } from '../../utils/textFormat';
import { describeQuoteTiming, formatQuoteTotal, formatValidUntil, QUOTE_STATUS_DISPLAY } from './quoteDisplay';

function describeDates(quote, status) {
  if (status !== 'sent' && status !== 'expired') {
    return describeQuoteTiming(quote, status);
  }
  const validity = `${status === 'sent' ? 'valid' : 'was valid'} until ${formatValidUntil(quote)}`;
  return joinDetails(`Sent ${formatDayAndTime(quote.sentAt)}`, validity);
}

/** A numbered quote names the customer and vehicle of its snapshot. The call goes to the customer's current number. */
export default function QuoteSummaryCard({ order, quote, status }) {
  const navigation = useNavigation();
  const company = useCompany();
  const currentCustomer = useSelector((state) => selectOrderCustomer(state, order));
  const currentVehicle = useSelector((state) => selectOrderVehicle(state, order));
  const { customer, vehicle } = quote.snapshot ?? { customer: currentCustomer, vehicle: currentVehicle };

  return (
    <Card>
      <Row style={styles.totalRow}>
        <Text variant="display">{formatQuoteTotal({ order, quote, company })}</Text>
        <Pill {...QUOTE_STATUS_DISPLAY[status]} />
      </Row>
      <Text variant="small" color="secondaryText">
        {describeDates(quote, status)}
      </Text>
      <PendingBadge record={quote} />
      <Row>
        <Touchable
          accessibilityHint="Opens the order"
          onPress={() => navigation.popTo('Order', { orderId: order.id })}
          style={styles.orderLink}
        >
          <PlateBadge plate={vehicle.plate} />
          <Fill>
            <Text numberOfLines={2}>{formatVehicleName(vehicle)}</Text>
            <Text variant="small" color="secondaryText" numberOfLines={2}>
              {customer.name}
            </Text>
          </Fill>
        </Touchable>
        {Boolean(currentCustomer.phone) && (
          <IconButton
            variant="tinted"
            icon="phone-outline"
            label={`Call ${currentCustomer.name}`}
            onPress={() => startPhoneCall(currentCustomer.phone)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  totalRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  orderLink: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: TOUCH_SIZE },
});
