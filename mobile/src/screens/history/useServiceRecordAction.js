import { useDispatch } from 'react-redux';

import { presentDocument } from '../../actions/documentActions';
import { buildServiceRecordDocument } from '../../documents/serviceRecordDocument';
import { useAction } from '../../hooks/useAction';
import { useCompany } from '../../hooks/useCompany';
import { useConfirm } from '../../hooks/useConfirm';

const INCOMPLETE_PROMPT = {
  title: 'Share a partial record?',
  message: 'Older visits haven’t loaded on this phone. The record will say that some may be missing.',
  confirmLabel: 'Share anyway',
};

/** Takes the result of `useOrderHistory`. Returns a Card's `action`, or undefined until a visit is finished. */
export function useServiceRecordAction(vehicle, history) {
  const dispatch = useDispatch();
  const company = useCompany();
  const askConfirmation = useConfirm();
  const orders = history.orders.filter((order) => order.status === 'delivered');
  const isComplete = history.loadState === 'complete';

  const [handleShare] = useAction(async () => {
    if (isComplete || (await askConfirmation(INCOMPLETE_PROMPT))) {
      const buildDocument = (logoDataUrl) =>
        buildServiceRecordDocument({ company, vehicle, orders, isComplete, issuedAt: Date.now(), logoDataUrl });
      await dispatch(
        presentDocument({ methodName: 'sharePdf', logoStorageKey: company.logoStorageKey, buildDocument }),
      );
    }
  });

  return orders.length > 0 ? { label: 'Share PDF', name: 'Share service record', onPress: handleShare } : undefined;
}
