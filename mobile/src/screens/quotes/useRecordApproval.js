import { getQuoteOfCurrentLines } from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';
import { useDispatch, useStore } from 'react-redux';

import { acceptQuote } from '../../actions/quoteActions';
import { useOverlay } from '../../context/OverlayContext';
import { useCompany, useCompanyToday } from '../../hooks/useCompany';
import { selectOrder } from '../../store/recordSelectors';
import ApprovalSheet from './ApprovalSheet';

/**
 * Returns `recordApproval(declinedLineIds?)`, which opens the approval sheet for the order's current lines, set to in
 * person. It resolves to true when the approval is recorded.
 */
export function useRecordApproval({ id: orderId }) {
  const store = useStore();
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const company = useCompany();
  const today = useCompanyToday();

  return async function recordApproval(declinedLineIds = []) {
    const order = selectOrder(store.getState(), orderId);
    const isRecorded = await openOverlay(ApprovalSheet, {
      quote: getQuoteOfCurrentLines(order, { company, today, newId: randomUUID() }),
      initialValues: { approvalMethod: 'in_person', declinedLineIds },
      onSubmit: (quote, approval) => dispatch(acceptQuote(quote, approval)),
    });
    return Boolean(isRecorded);
  };
}
