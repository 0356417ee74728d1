import {
  calculatePaidTotal,
  canDeleteOrder,
  canReopenOrder,
  compareAmounts,
  findActiveReceipt,
  getNextStatus,
  getPreviousStatus,
  isOrderOpen,
} from '@hoistbook/domain';
import { useSelector } from 'react-redux';

import IconButton from '../../components/IconButton';
import ActionSheet from '../../components/overlays/ActionSheet';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { ORDER_STATUS_DISPLAY } from '../../constants/labels';
import { useOverlay } from '../../context/OverlayContext';
import { usePermission } from '../../hooks/useCompany';
import { useConfirm } from '../../hooks/useConfirm';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectCustomer, selectVehicle } from '../../store/recordSelectors';
import { formatOrderTitle } from '../../utils/textFormat';
import { useMoveOrder } from './useMoveOrder';

function buildCancelPrompt(order) {
  const sentences = [
    'It leaves the board. A manager can reopen it from History.',
    findActiveReceipt(order) && 'Its receipt still counts as billed until you void it.',
    compareAmounts(calculatePaidTotal(order), 0) > 0 && 'What the customer paid stays recorded until you refund it.',
  ];
  return {
    title: 'Cancel this order?',
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: 'Cancel order',
    cancelLabel: 'Keep order',
  };
}

export default function OrderMenuButton({ order }) {
  const openOverlay = useOverlay();
  const askConfirmation = useConfirm();
  const moveOrder = useMoveOrder(order);
  const canManage = usePermission('manageOrders');
  const canReopen = useSelector((state) =>
    canReopenOrder({
      customer: selectCustomer(state, order.customerId),
      vehicle: selectVehicle(state, order.vehicleId),
    }),
  );
  const title = formatOrderTitle(order);
  const isOpen = isOrderOpen(order);
  const nextStatus = getNextStatus(order);
  const previousStatus = getPreviousStatus(order);

  const handleDelete = useDeleteRecord({
    write: { type: 'deleteOrder', payload: { id: order.id } },
    name: title.toLowerCase(),
    consequence: 'Everything on it is deleted for good.',
  });
  const [handleCancel] = useWriteAction(async () => {
    if (await askConfirmation(buildCancelPrompt(order))) {
      await moveOrder('cancelled');
    }
  });
  const handleReopen = () =>
    canReopen
      ? moveOrder(previousStatus)
      : askConfirmation({ title: 'Can’t reopen', message: ERROR_MESSAGES.parent_deleted });

  const actions = [
    isOpen && {
      icon: 'arrow-right',
      label: `Move to ${ORDER_STATUS_DISPLAY[nextStatus].label}`,
      onPress: () => moveOrder(nextStatus),
    },
    canManage &&
      isOpen &&
      previousStatus && {
        icon: 'arrow-left',
        label: `Back to ${ORDER_STATUS_DISPLAY[previousStatus].label}`,
        onPress: () => moveOrder(previousStatus),
      },
    canManage && !isOpen && { icon: 'restore', label: 'Reopen order', onPress: handleReopen },
    isOpen && { icon: 'cancel', label: 'Cancel order', onPress: handleCancel },
    canManage && canDeleteOrder(order) && { icon: 'trash-can-outline', label: 'Delete order', onPress: handleDelete },
  ];
  if (!actions.some(Boolean)) {
    return null;
  }
  return (
    <IconButton
      icon="dots-vertical"
      label="More actions"
      onPress={() => openOverlay(ActionSheet, { title, actions })}
    />
  );
}
