import { isDiagnosisLine, listUnapprovedLines } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { advanceOrder } from '../../actions/quoteActions';
import { useOverlay } from '../../context/OverlayContext';
import DiagnosisFeeSheet from './DiagnosisFeeSheet';
import { useRecordApproval } from './useRecordApproval';

/**
 * Returns `billDiagnosis()` for an order whose quote was rejected. The customer approves only the diagnosis, the other
 * lines are kept for the next visit, and the receipt opens.
 */
export function useDiagnosisBilling(order) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const recordApproval = useRecordApproval(order);

  return async function billDiagnosis() {
    if (!order.lines.some(isDiagnosisLine) && !(await openOverlay(DiagnosisFeeSheet, { orderId: order.id }))) {
      return;
    }
    const declinedLines = listUnapprovedLines(order).filter((line) => !isDiagnosisLine(line));
    if (await recordApproval(declinedLines.map((line) => line.id))) {
      await dispatch(advanceOrder(order.id, 'ready', { requiresApproval: true }));
      navigation.popTo('Order', { orderId: order.id });
      navigation.navigate('IssueReceipt', { orderId: order.id });
    }
  };
}
