import { allocateOverpayments, sumBalances } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { SPACING, TONES, TOUCH_SIZE } from '../../constants/theme';
import { useAmountFormat, useCompany } from '../../hooks/useCompany';
import { selectOrderCustomer, selectOrderVehicle } from '../../store/recordSelectors';
import { formatCount } from '../../utils/numberFormat';
import ContactButtons from '../customers/ContactButtons';
import { selectUnsettledOrders } from '../payments/balanceSelectors';
import { buildCustomerMessage } from './customerMessage';

/** The order's customer, with what they owe on other orders. */
export default function OrderCustomerRow({ order }) {
  const navigation = useNavigation();
  const company = useCompany();
  const formatAmount = useAmountFormat();
  const customer = useSelector((state) => selectOrderCustomer(state, order));
  const vehicle = useSelector((state) => selectOrderVehicle(state, order));
  const unsettledOrders = useSelector((state) => selectUnsettledOrders(state, order.customerId));
  const otherUnpaidOrders = allocateOverpayments(unsettledOrders.filter((other) => other.id !== order.id)).unpaidOrders;

  return (
    <Row style={styles.row}>
      <Touchable onPress={() => navigation.navigate('Customer', { customerId: customer.id })} style={styles.customer}>
        <Text numberOfLines={2}>{customer.name}</Text>
        {otherUnpaidOrders.length > 0 && (
          <Text variant="small" weight="medium" style={styles.balance}>
            {`Owes ${formatAmount(sumBalances(otherUnpaidOrders))} on ${formatCount(otherUnpaidOrders.length, 'other order')}`}
          </Text>
        )}
      </Touchable>
      <ContactButtons customer={customer} message={buildCustomerMessage({ order, vehicle, company })} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingRight: SPACING.md },
  customer: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center', paddingLeft: SPACING.md },
  balance: { color: TONES.warning.color },
});
