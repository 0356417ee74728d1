import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';

import { selectWriteBase } from '../store/outboxSelectors';
import { queueWrites } from '../sync/queueWrites';
import { showToast } from '../utils/toast';
import { useConfirm } from './useConfirm';
import { useWriteAction } from './useWriteAction';

/**
 * Returns a handler that confirms, queues the deleting `write`, and leaves the record's screen.
 * While there is an `openOrder`, it explains that this blocks the deletion, and offers that order.
 */
export function useDeleteRecord({ write, name, consequence, openOrder }) {
  const navigation = useNavigation();
  const store = useStore();
  const askConfirmation = useConfirm();

  async function offerOpenOrder() {
    const message = `${name} has an open order. Deliver or cancel it first.`;
    if (await askConfirmation({ title: 'Can’t delete yet', message, confirmLabel: 'Open order' })) {
      navigation.navigate('Order', { orderId: openOrder.id });
    }
  }

  async function confirmDeletion() {
    // The user does not see what syncs while the dialog is open.
    const base = selectWriteBase(store.getState(), write);
    if (await askConfirmation({ title: `Delete ${name}?`, message: consequence, confirmLabel: 'Delete' })) {
      navigation.goBack();
      await store.dispatch(queueWrites([{ ...write, ...base }]));
      showToast(`Deleted ${name}.`);
    }
  }

  const [handleDelete] = useWriteAction(openOrder ? offerOpenOrder : confirmDeletion);
  return handleDelete;
}
