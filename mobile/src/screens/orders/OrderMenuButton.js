import {
  canCancelOrder,
  canDeleteOrder,
  canReopenOrder,
  findActiveReceipt,
  getNextStatus,
  getPreviousStatus,
  hasRefundableAmount,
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
import { selectRole } from '../../store/sessionSelectors';
import { formatShortDate } from '../../utils/dateFormat';
import { formatOrderTitle } from '../../utils/textFormat';
import NoChargeSheet from '../payments/NoChargeSheet';
import { useMoveOrder } from './useMoveOrder';

function buildCancelPrompt(order) {
  const sentences = [
    'It leaves the board. A manager can reopen it from History.',
    findActiveReceipt(order) && 'Its receipt still counts as billed until you refund it or write it off.',
    !findActiveReceipt(order) && hasRefundableAmount(order) && 'You can then refund the deposit, or keep it as a fee.',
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
  const role = useSelector(selectRole);
  const canManage = usePermission('manageOrders');
  const canReopen = useSelector((state) =>
    canReopenOrder({
      customer: selectCustomer(state, order.customerId),
      vehicle: selectVehicle(state, order.vehicleId),
    }),
  );
  const title = formatOrderTitle(order);
  const isOpen = isOrderOpen(order);
  const isDelivered = order.status === 'delivered';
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
  const [handleNoCharge] = useWriteAction(() => openOverlay(NoChargeSheet, { order }));
  const reopenOrder = (stepFields) =>
    canReopen
      ? moveOrder(previousStatus, stepFields)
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
    canManage &&
      order.status === 'ready' &&
      !findActiveReceipt(order) && {
        icon: 'gift-outline',
        label: 'No charge',
        description: 'Deliver warranty or goodwill work',
        onPress: handleNoCharge,
      },
    canManage &&
      !isOpen && {
        icon: 'restore',
        label: 'Reopen order',
        description: isDelivered && `To correct it. It stays dated ${formatShortDate(order.closedAt)}.`,
        onPress: () => reopenOrder(),
      },
    canManage &&
      isDelivered && {
        icon: 'car-arrow-left',
        label: 'Vehicle came back',
        description: 'Reopens the order, for a new delivery date.',
        onPress: () => reopenOrder({ hasCarReturned: true }),
      },
    isOpen && canCancelOrder(role, order) && { icon: 'cancel', label: 'Cancel order', onPress: handleCancel },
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
