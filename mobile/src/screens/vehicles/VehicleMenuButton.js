import { useDispatch, useSelector } from 'react-redux';

import IconButton from '../../components/IconButton';
import ActionSheet from '../../components/overlays/ActionSheet';
import { useOverlay } from '../../context/OverlayContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectVehicleOpenOrder } from '../../store/recordSelectors';
import { queueWrite } from '../../sync/queueWrites';
import CustomerPickerSheet from '../customers/CustomerPickerSheet';

export default function VehicleMenuButton({ vehicle }) {
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const askConfirmation = useConfirm();
  const handleDelete = useDeleteRecord({
    write: { type: 'deleteVehicle', payload: { id: vehicle.id } },
    name: vehicle.plate,
    consequence: 'Its past orders, quotes and receipts stay in History.',
    openOrder: useSelector((state) => selectVehicleOpenOrder(state, vehicle.id)),
  });

  const [handleMove] = useWriteAction(async () => {
    const customer = await openOverlay(CustomerPickerSheet, { title: 'Move to customer' });
    if (!customer || customer.id === vehicle.customerId) {
      return;
    }
    const title = `Move ${vehicle.plate} to ${customer.name}?`;
    if (
      await askConfirmation({
        title,
        message: 'Existing orders keep the customer they were made for.',
        confirmLabel: 'Move',
      })
    ) {
      await dispatch(queueWrite('updateVehicle', { id: vehicle.id, customerId: customer.id }));
    }
  });

  const actions = [
    { icon: 'account-switch-outline', label: 'Move to another customer', onPress: handleMove },
    { icon: 'trash-can-outline', label: 'Delete vehicle', onPress: handleDelete },
  ];
  return (
    <IconButton
      icon="dots-vertical"
      label="More actions"
      onPress={() => openOverlay(ActionSheet, { title: vehicle.plate, actions })}
    />
  );
}
