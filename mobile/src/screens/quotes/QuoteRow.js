import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import LabeledAmount from '../../components/LabeledAmount';
import { RowFrame } from '../../components/lists/ListRow';
import PendingBadge from '../../components/PendingBadge';
import Pill from '../../components/Pill';
import PlateBadge from '../../components/PlateBadge';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { useCompany } from '../../hooks/useCompany';
import { selectOrderCustomer, selectOrderVehicle } from '../../store/recordSelectors';
import { formatPlate, joinDetails } from '../../utils/textFormat';
import {
  describeQuoteTiming,
  formatQuoteName,
  formatQuoteTotal,
  getDisplayStatus,
  QUOTE_STATUS_DISPLAY,
} from './quoteDisplay';

/** A quote on its order or, with `showsCustomer`, in the list of all quotes. */
function QuoteRow({ order, quote, today, showsCustomer = false }) {
  const navigation = useNavigation();
  const company = useCompany();
  const customerName = useSelector((state) => selectOrderCustomer(state, order).name);
  const plate = useSelector((state) => formatPlate(selectOrderVehicle(state, order)));
  const status = getDisplayStatus(order, quote, today);
  const name = formatQuoteName(quote);

  return (
    <RowFrame onPress={() => navigation.navigate('Quote', { orderId: order.id, quoteId: quote.id })} style={styles.row}>
      <Row>
        {showsCustomer && <PlateBadge plate={plate} />}
        <LabeledAmount amount={formatQuoteTotal({ order, quote, company })} minLabelWidth={64}>
          <Text numberOfLines={1}>{showsCustomer ? customerName : name}</Text>
        </LabeledAmount>
      </Row>
      <Row>
        <Fill>
          <Text variant="small" color="secondaryText">
            {joinDetails(showsCustomer && name, describeQuoteTiming(quote, status, today))}
          </Text>
          <PendingBadge record={quote} />
        </Fill>
        <Pill {...QUOTE_STATUS_DISPLAY[status]} />
      </Row>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs },
});

export default memo(QuoteRow);
