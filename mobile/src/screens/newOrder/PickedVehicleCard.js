import { isOrderBooked } from '@hoistbook/domain';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import { selectVehicleOpenOrder } from '../../store/recordSelectors';
import { describeBooking } from '../../utils/orderTiming';
import CustomerNotesRow from '../customers/CustomerNotesRow';
import CustomerBalanceText from '../payments/CustomerBalanceText';
import { useMoveVehicle } from '../vehicles/useMoveVehicle';
import VehicleRow from '../vehicles/VehicleRow';

/** `children` is the notice to show when the vehicle has no open order, or the user `hasAddedWork` from it. */
export default function PickedVehicleCard({ vehicle, hasAddedWork, onChange, onOpenOrder, children }) {
  const openOrder = useSelector((state) => selectVehicleOpenOrder(state, vehicle.id));
  const handleMove = useMoveVehicle(vehicle);
  return (
    <>
      <Card
        title="Vehicle"
        icon="car-outline"
        isList
        action={{ label: 'Change', name: 'Change vehicle', onPress: onChange }}
      >
        <VehicleRow
          vehicle={vehicle}
          showsCustomer
          trailing={
            <IconButton
              variant="plain"
              icon="account-switch-outline"
              label="Move to another customer"
              onPress={handleMove}
            />
          }
        >
          <CustomerBalanceText customerId={vehicle.customerId} />
        </VehicleRow>
        <CustomerNotesRow customerId={vehicle.customerId} />
      </Card>
      {openOrder && !hasAddedWork ? (
        <Notice action={{ label: 'Open order', onPress: () => onOpenOrder(openOrder.id) }}>
          {isOrderBooked(openOrder)
            ? `${describeBooking(openOrder)}. Is this that visit?`
            : 'This vehicle is already on the board.'}
        </Notice>
      ) : (
        children
      )}
    </>
  );
}
