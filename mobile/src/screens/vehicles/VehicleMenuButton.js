import { useSelector } from 'react-redux';

import IconButton from '../../components/IconButton';
import ActionSheet from '../../components/overlays/ActionSheet';
import { useOverlay } from '../../context/OverlayContext';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { selectVehicleOpenOrder } from '../../store/recordSelectors';
import { formatVehicleLabel } from '../../utils/textFormat';
import { useMoveVehicle } from './useMoveVehicle';

export default function VehicleMenuButton({ vehicle }) {
  const openOverlay = useOverlay();
  const handleDelete = useDeleteRecord({
    write: { type: 'deleteVehicle', payload: { id: vehicle.id } },
    name: formatVehicleLabel(vehicle),
    consequence: 'Its past orders, quotes and receipts stay in History.',
    openOrder: useSelector((state) => selectVehicleOpenOrder(state, vehicle.id)),
  });
  const handleMove = useMoveVehicle(vehicle);

  const actions = [
    { icon: 'account-switch-outline', label: 'Change owner', onPress: handleMove },
    { icon: 'trash-can-outline', label: 'Delete vehicle', onPress: handleDelete },
  ];
  return (
    <IconButton
      icon="dots-vertical"
      label="More actions"
      onPress={() => openOverlay(ActionSheet, { title: formatVehicleLabel(vehicle), actions })}
    />
  );
}
