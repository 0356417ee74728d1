import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useShareDocument } from '../../hooks/useShareDocument';

const INCOMPLETE_PROMPT = {
  title: 'Share a partial record?',
  message: 'Older visits haven’t loaded on this phone. The record will say that some may be missing.',
  confirmLabel: 'Share anyway',
};

/** Takes the result of `useOrderHistory`. Returns a Card's `action`, or undefined until a visit is finished. */
export function useServiceRecordAction(vehicle, history) {
  const { shareDocument } = useShareDocument();
  const askConfirmation = useConfirm();
  const orders = history.orders.filter((order) => order.status === 'delivered');
  const isComplete = history.loadState === 'complete';

  const [handleShare] = useAction(async () => {
    if (isComplete || (await askConfirmation(INCOMPLETE_PROMPT))) {
      await shareDocument({ kind: 'serviceRecord', vehicle, orders, isComplete });
    }
  });

  return orders.length > 0 ? { label: 'Share PDF', name: 'Share service record', onPress: handleShare } : undefined;
}
