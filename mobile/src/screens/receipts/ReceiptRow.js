import { useNavigation } from '@react-navigation/native';

import ListRow from '../../components/lists/ListRow';
import { formatDayAndTime } from '../../utils/dateFormat';
import { formatMoney } from '../../utils/numberFormat';
import { capitalizeText } from '../../utils/textFormat';
import { getReceiptDisplay } from '../payments/balanceDisplay';
import RowAmount from '../payments/RowAmount';

export default function ReceiptRow({ order, receipt }) {
  const navigation = useNavigation();
  const totalText = formatMoney(receipt.total, receipt.snapshot.currency);
  return (
    <ListRow
      icon="receipt-text-outline"
      title={`Receipt ${receipt.number}`}
      subtitle={capitalizeText(formatDayAndTime(receipt.issuedAt))}
      trailing={<RowAmount value={totalText} status={getReceiptDisplay(order, receipt)} />}
      onPress={() => navigation.navigate('Receipt', { orderId: order.id, receiptId: receipt.id })}
    />
  );
}
