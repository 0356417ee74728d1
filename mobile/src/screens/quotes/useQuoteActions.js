import {
  areLinesLocked,
  findApprovedQuote,
  findLatestQuote,
  isOrderBefore,
  isOrderBooked,
  listApprovedLines,
  listLineDifferences,
} from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { acceptQuote, rejectQuote, restoreQuotedLines } from '../../actions/quoteActions';
import { useOverlay } from '../../context/OverlayContext';
import { useCompany } from '../../hooks/useCompany';
import { useConfirm } from '../../hooks/useConfirm';
import { useWriteAction } from '../../hooks/useWriteAction';
import { useMoveOrder } from '../orders/useMoveOrder';
import ApprovalSheet from './ApprovalSheet';
import { formatQuoteTotal } from './quoteDisplay';
import { useDiagnosisBilling } from './useDiagnosisBilling';

const REJECT_PROMPT = {
  title: 'Did the customer say no?',
  message: 'The answer is final. If they change their mind, you can send a revised quote.',
  confirmLabel: 'Mark rejected',
};

const CANCEL_PROMPT = {
  title: 'Cancel this order?',
  message: 'It leaves the board. The rejected work is kept for the vehicle’s next visit.',
  confirmLabel: 'Cancel order',
  cancelLabel: 'Keep order',
};

/** Returns the footer's `{ label, onPress }` actions for an issued quote with the display `status`, the main one last. */
export function useQuoteActions(order, quote, status) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const askConfirmation = useConfirm();
  const company = useCompany();
  const moveOrder = useMoveOrder(order);
  const billDiagnosis = useDiagnosisBilling(order);
  const [runWrite] = useWriteAction((write) => write());
  const approvedQuote = findApprovedQuote(order);
  const differences = listLineDifferences(order.lines, listApprovedLines(order));
  const defineAction = (label, write) => ({ label, onPress: () => runWrite(write) });
  const showQuote = (quoteId) => navigation.replace('Quote', { orderId: order.id, quoteId });
  const showOrder = () => navigation.popTo('Order', { orderId: order.id });

  const acceptAction = defineAction('Mark accepted', () =>
    openOverlay(ApprovalSheet, {
      quote,
      async onSubmit(answeredQuote, approval) {
        await dispatch(acceptQuote(answeredQuote, approval));
        if (answeredQuote !== quote) {
          showQuote(answeredQuote.id);
        }
      },
      onSendRevision: () => showQuote(),
    }),
  );

  const rejectAction = defineAction('Mark rejected', async () => {
    if (await askConfirmation(REJECT_PROMPT)) {
      await dispatch(rejectQuote(quote));
    }
  });

  const reviseAction = defineAction('Revise quote', () => showQuote());

  const startAction = defineAction('Start work', async () => {
    await moveOrder('in_progress');
    showOrder();
  });

  const cancelAction = defineAction('Cancel order', async () => {
    if (await askConfirmation(CANCEL_PROMPT)) {
      await moveOrder('cancelled');
      showOrder();
    }
  });

  const restoreAction = defineAction('Go back to approved lines', async () => {
    const approvedTotal = formatQuoteTotal({ order, quote: approvedQuote, company });
    const message = `Every change to the lines since the approval is undone, and the total returns to ${approvedTotal}.`;
    if (await askConfirmation({ title: 'Go back to the approved lines?', message, confirmLabel: 'Restore lines' })) {
      await dispatch(restoreQuotedLines(order.id, differences));
      showOrder();
    }
  });

  if (areLinesLocked(order) || quote !== findLatestQuote(order)) {
    return [];
  }
  if (status === 'accepted') {
    return isOrderBefore(order, 'in_progress') && !isOrderBooked(order) ? [startAction] : [];
  }
  if (status !== 'rejected') {
    return [rejectAction, status === 'expired' ? reviseAction : acceptAction];
  }
  if (!approvedQuote) {
    return [cancelAction, defineAction('Bill diagnosis only', billDiagnosis), reviseAction];
  }
  return differences.length === 0 ? [] : [reviseAction, restoreAction];
}
