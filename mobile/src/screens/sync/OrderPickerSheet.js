import { useSelector } from 'react-redux';

import ListRow from '../../components/lists/ListRow';
import MessageRow from '../../components/lists/MessageRow';
import Sheet from '../../components/overlays/Sheet';
import PlateBadge from '../../components/PlateBadge';
import { selectOpenOrders } from '../../store/recordSelectors';
import { formatOrderTitle, formatPlate } from '../../utils/textFormat';

/** Closes with the picked open order. */
export default function OrderPickerSheet({ excludedOrderId, onClose }) {
  const orders = useSelector(selectOpenOrders).filter((order) => order.id !== excludedOrderId);
  return (
    <Sheet title="Choose an order" layout="rows" onClose={onClose}>
      {orders.map((order) => (
        <ListRow
          key={order.id}
          leading={<PlateBadge plate={formatPlate(order.vehicle)} />}
          title={formatOrderTitle(order)}
          subtitle={order.customer.name}
          onPress={() => onClose(order)}
        />
      ))}
      {orders.length === 0 && <MessageRow>There’s no other open order. Create one, then come back here.</MessageRow>}
    </Sheet>
  );
}
