import { useSelector } from 'react-redux';

import ListRow from '../../components/lists/ListRow';
import PendingBadge from '../../components/PendingBadge';
import PlateBadge from '../../components/PlateBadge';
import { selectCustomer, selectVehicleOpenOrder } from '../../store/recordSelectors';
import { formatShortDate } from '../../utils/dateFormat';
import { formatPlate, formatVehicleName } from '../../utils/textFormat';

export default function VehicleRow({ vehicle, showsCustomer = false, ...rowProps }) {
  const customerName = useSelector((state) => selectCustomer(state, vehicle.customerId)?.name);
  const isInShop = useSelector((state) => Boolean(selectVehicleOpenOrder(state, vehicle.id)));
  const lastVisitText = vehicle.lastVisitAt ? `Last visit ${formatShortDate(vehicle.lastVisitAt)}` : '';
  const visitText = isInShop ? 'In the shop now' : lastVisitText;

  return (
    <ListRow
      leading={<PlateBadge plate={formatPlate(vehicle)} />}
      title={formatVehicleName(vehicle)}
      subtitle={[showsCustomer && customerName, visitText].filter(Boolean).join('\n')}
      {...rowProps}
    >
      <PendingBadge record={vehicle} />
    </ListRow>
  );
}
