import { useState } from 'react';
import { useSelector } from 'react-redux';

import ListRow from '../../components/lists/ListRow';
import SearchSheet from '../../components/overlays/SearchSheet';
import { useNumberLookup } from '../../hooks/useNumberLookup';
import { useCustomerSearch } from '../../hooks/useRecordSearch';
import { selectMatchingOpenOrders } from '../../store/orderSearch';
import { selectOrderCustomer, selectOrderVehicle } from '../../store/recordSelectors';
import { formatOrderTitle, formatPlate, joinDetails } from '../../utils/textFormat';
import CustomerRow from '../customers/CustomerRow';

function LinkOrderRow({ order, onPress }) {
  const subtitle = useSelector((state) =>
    joinDetails(formatPlate(selectOrderVehicle(state, order)), selectOrderCustomer(state, order).name),
  );
  return (
    <ListRow icon="clipboard-text-outline" title={formatOrderTitle(order)} subtitle={subtitle} onPress={onPress} />
  );
}

/** Lists open orders, then customers. Closes with the picked `{ orderId, customerId }`. */
export default function LinkPickerSheet({ onClose }) {
  const [query, setQuery] = useState('');
  const orders = useSelector((state) => selectMatchingOpenOrders(state, query));
  const lookupState = useNumberLookup(query);
  const customers = useCustomerSearch(query);

  function renderRow(record) {
    return orders.includes(record) ? (
      <LinkOrderRow order={record} onPress={() => onClose({ orderId: record.id, customerId: record.customerId })} />
    ) : (
      <CustomerRow customer={record} onPress={() => onClose({ orderId: null, customerId: record.id })} />
    );
  }

  return (
    <SearchSheet
      title="Link to"
      placeholder="Name, plate or order number"
      query={query}
      onChangeQuery={setQuery}
      items={[...orders, ...customers]}
      renderRow={renderRow}
      lookupState={lookupState}
      onClose={onClose}
    />
  );
}
