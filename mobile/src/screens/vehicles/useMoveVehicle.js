import { useDispatch } from 'react-redux';

import { useOverlay } from '../../context/OverlayContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useWriteAction } from '../../hooks/useWriteAction';
import { queueWrites } from '../../sync/queueWrites';
import { formatPlate } from '../../utils/textFormat';
import CustomerPickerSheet from '../customers/CustomerPickerSheet';

/** Returns a handler that moves `vehicle` to an existing or new customer. */
export function useMoveVehicle(vehicle) {
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const askConfirmation = useConfirm();

  const [handleMove] = useWriteAction(async () => {
    const customer = await openOverlay(CustomerPickerSheet, { title: 'Move to customer', offersNewCustomer: true });
    if (!customer || customer.id === vehicle.customerId) {
      return;
    }
    const { id, name, isNew } = customer;
    const title = `Move ${formatPlate(vehicle)} to ${name}?`;
    if (
      await askConfirmation({
        title,
        message: 'Existing orders keep the customer they were made for.',
        confirmLabel: 'Move',
      })
    ) {
      const customerWrites = isNew ? [{ type: 'createCustomer', payload: { id, name } }] : [];
      await dispatch(
        queueWrites([...customerWrites, { type: 'updateVehicle', payload: { id: vehicle.id, customerId: id } }]),
      );
    }
  });
  return handleMove;
}
