import { useNavigation } from '@react-navigation/native';

import Card from '../../components/Card';
import AmountRow from './AmountRow';

/** The period's amounts that are in neither the billed total nor the tax. */
export default function UnreceiptedCard({ summary, period }) {
  const navigation = useNavigation();
  const rows = [
    {
      label: 'Needs a receipt',
      details: 'Not in sales and tax yet',
      count: summary.missingReceiptCount,
      amount: summary.missingReceiptTotal,
      onPress: () => navigation.navigate('MissingReceipts', { period }),
    },
    { label: 'Cancellation fees', count: summary.cancellationFeeCount, amount: summary.cancellationFeeTotal },
    { label: 'Written off', count: summary.writeOffCount, amount: summary.writeOffTotal },
  ].filter(({ count }) => count > 0);

  if (rows.length === 0) {
    return null;
  }
  return (
    <Card title="Not on a receipt" icon="receipt-text-remove-outline" isList>
      {rows.map((row) => (
        <AmountRow key={row.label} {...row} />
      ))}
    </Card>
  );
}
