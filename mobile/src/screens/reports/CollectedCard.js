import { useNavigation } from '@react-navigation/native';

import Card from '../../components/Card';
import MessageRow from '../../components/lists/MessageRow';
import { PAYMENT_METHOD_LABELS } from '../../constants/labels';
import AmountRow from './AmountRow';

export default function CollectedCard({ summary: { receivedByMethod, refundCount, refundTotal }, period }) {
  const navigation = useNavigation();
  return (
    <Card title="Collected" icon="cash-register" isList>
      {receivedByMethod.map(({ paymentMethod, paymentCount, amount }) => (
        <AmountRow
          key={paymentMethod}
          label={PAYMENT_METHOD_LABELS[paymentMethod]}
          count={paymentCount}
          amount={amount}
          onPress={() => navigation.navigate('PeriodPayments', { period, filter: { paymentMethod } })}
        />
      ))}
      {refundCount > 0 && (
        <AmountRow
          label="Refunds"
          count={refundCount}
          amount={refundTotal}
          onPress={() => navigation.navigate('PeriodPayments', { period, filter: { isRefund: true } })}
        />
      )}
      {receivedByMethod.length === 0 && refundCount === 0 && <MessageRow>No payments in this period.</MessageRow>}
    </Card>
  );
}
