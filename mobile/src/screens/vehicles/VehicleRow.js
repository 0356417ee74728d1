import { isOrderBooked, isOrderInCorrection } from '@hoistbook/domain';
import { useSelector } from 'react-redux';

import ListRow from '../../components/lists/ListRow';
import PendingBadge from '../../components/PendingBadge';
import PlateBadge from '../../components/PlateBadge';
import { selectCustomer, selectVehicleOpenOrder } from '../../store/recordSelectors';
import { formatShortDate } from '../../utils/dateFormat';
import { describeBooking } from '../../utils/orderTiming';
import { formatPlate, formatVehicleName } from '../../utils/textFormat';

function describeVisit({ lastVisitAt }, openOrder) {
  if (openOrder && !isOrderInCorrection(openOrder)) {
    return isOrderBooked(openOrder) ? describeBooking(openOrder) : 'In the shop now';
  }
  return lastVisitAt && `Last visit ${formatShortDate(lastVisitAt)}`;
}

export default function VehicleRow({ vehicle, showsCustomer = false, ...rowProps }) {
  const customerName = useSelector((state) => selectCustomer(state, vehicle.customerId)?.name);
  const openOrder = useSelector((state) => selectVehicleOpenOrder(state, vehicle.id));

  return (
    <ListRow
      leading={<PlateBadge plate={formatPlate(vehicle)} />}
      title={formatVehicleName(vehicle)}
      subtitle={[showsCustomer && customerName, describeVisit(vehicle, openOrder)].filter(Boolean).join('\n')}
      {...rowProps}
    >
      <PendingBadge record={vehicle} />
    </ListRow>
  );
}
