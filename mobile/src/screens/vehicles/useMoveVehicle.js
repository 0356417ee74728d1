import { useOverlay } from '../../context/OverlayContext';
import { useWriteAction } from '../../hooks/useWriteAction';
import CustomerPickerSheet from '../customers/CustomerPickerSheet';
import MoveVehicleSheet from './MoveVehicleSheet';

/** Returns a handler that moves `vehicle` to an existing or new customer. */
export function useMoveVehicle(vehicle) {
  const openOverlay = useOverlay();

  const [handleMove] = useWriteAction(async () => {
    const customer = await openOverlay(CustomerPickerSheet, { title: 'New owner', offersNewCustomer: true });
    if (customer && customer.id !== vehicle.customerId) {
      await openOverlay(MoveVehicleSheet, { vehicle, customer });
    }
  });
  return handleMove;
}
