import { useSelector } from 'react-redux';

import Avatar from '../../components/Avatar';
import ListRow from '../../components/lists/ListRow';
import PendingBadge from '../../components/PendingBadge';
import { selectCustomerVehicles } from '../../store/recordSelectors';
import { formatCount } from '../../utils/numberFormat';
import { formatPlate, joinDetails } from '../../utils/textFormat';
import CustomerBalanceText from '../payments/CustomerBalanceText';

function selectVehicleSummary(state, customerId) {
  const vehicles = selectCustomerVehicles(state, customerId);
  return vehicles.length > 1 ? formatCount(vehicles.length, 'vehicle') : vehicles.map(formatPlate)[0];
}

export default function CustomerRow({ customer, onPress }) {
  const vehicleSummary = useSelector((state) => selectVehicleSummary(state, customer.id));
  return (
    <ListRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={joinDetails(customer.phone, vehicleSummary)}
      onPress={onPress}
    >
      <CustomerBalanceText customerId={customer.id} />
      <PendingBadge record={customer} />
    </ListRow>
  );
}
