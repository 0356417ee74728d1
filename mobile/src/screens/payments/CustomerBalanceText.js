import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Text from '../../components/Text';
import { TONES } from '../../constants/theme';
import { useAmountFormat } from '../../hooks/useCompany';
import { selectCustomerBalanceDue } from './balanceSelectors';

/** A line for the customer's row in a list. It renders nothing for a customer without a balance due. */
export default function CustomerBalanceText({ customerId }) {
  const formatAmount = useAmountFormat();
  const balanceDue = useSelector((state) => selectCustomerBalanceDue(state, customerId));
  if (!balanceDue) {
    return null;
  }
  return (
    <Text variant="small" weight="medium" style={styles.text}>
      Owes {formatAmount(balanceDue)}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { color: TONES.warning.color },
});
