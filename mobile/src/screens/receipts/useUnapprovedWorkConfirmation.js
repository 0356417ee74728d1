import { calculateUnapprovedAmount } from '@hoistbook/domain';
import { useStore } from 'react-redux';

import { useOverlay } from '../../context/OverlayContext';
import { selectOrder } from '../../store/recordSelectors';
import { useRecordApproval } from '../quotes/useRecordApproval';
import UnapprovedWorkSheet from './UnapprovedWorkSheet';

/** Returns `confirmUnapprovedWork()`, which resolves to true when the receipt of `order` may be issued. */
export function useUnapprovedWorkConfirmation(order) {
  const store = useStore();
  const openOverlay = useOverlay();
  const recordApproval = useRecordApproval(order);

  return async () => {
    if (!calculateUnapprovedAmount(order)) {
      return true;
    }
    const choice = await openOverlay(UnapprovedWorkSheet, { order });
    if (choice !== 'approve') {
      return choice === 'issue';
    }
    // An approval that declines a line changes the total, which the user has to see first.
    return (await recordApproval()) && selectOrder(store.getState(), order.id).total === order.total;
  };
}
