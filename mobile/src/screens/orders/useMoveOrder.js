import {
  findApprovedQuote,
  findLatestQuote,
  findStatusBlocker,
  hasFinalBalanceDue,
  listStatusSteps,
} from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import ActionSheet from '../../components/overlays/ActionSheet';
import ReasonSheet from '../../components/overlays/ReasonSheet';
import { useOverlay } from '../../context/OverlayContext';
import { useAmountFormat, useCompanyToday, usePermission } from '../../hooks/useCompany';
import { useConfirm } from '../../hooks/useConfirm';
import { useWriteAction } from '../../hooks/useWriteAction';
import { buildStatusWrites } from '../../store/operations/statusOperations';
import { selectRole } from '../../store/sessionSelectors';
import { queueWrites } from '../../sync/queueWrites';
import { AppError } from '../../utils/AppError';
import NoChargeSheet from '../payments/NoChargeSheet';

const UNAPPROVED_WORK_PROMPT = {
  title: 'Start without approval?',
  message: 'The customer hasn’t accepted a quote for this work.',
  confirmLabel: 'Start anyway',
};

/** Such an approval can still lose to another phone's answer. */
function hasPendingApproval(order) {
  const quote = findLatestQuote(order);
  return quote?.status === 'accepted' && Boolean(quote.isPending);
}

/**
 * Returns `moveOrder(targetStatus, lastStepFields?)`. It queues every step to that status, or shows the blocker and
 * offers the fix.
 */
export function useMoveOrder(order) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const askConfirmation = useConfirm();
  const role = useSelector(selectRole);
  const formatAmount = useAmountFormat();
  const today = useCompanyToday();
  const canIssueDocuments = usePermission('manageDocuments');

  async function explainQuoteRequired() {
    const title = 'Send a quote first';
    const reason = 'The customer needs a quote to approve before the order can move on.';
    if (!canIssueDocuments) {
      await askConfirmation({ title, message: `${reason} Ask a manager to send one.` });
    } else if (await askConfirmation({ title, message: reason, confirmLabel: 'Create quote' })) {
      navigation.navigate('Quote', { orderId: order.id });
    }
  }

  function askOverrideReason() {
    const balanceWarning = hasFinalBalanceDue(order) ? ` ${formatAmount(order.balanceDue)} stays due.` : '';
    return openOverlay(ReasonSheet, {
      title: 'Deliver without a receipt',
      message: `The order is listed as needing a receipt until you issue one.${balanceWarning}`,
      confirmLabel: 'Deliver',
      onSubmit: (overrideReason) => dispatch(queueWrites(buildStatusWrites(order, 'delivered', { overrideReason }))),
    });
  }

  async function explainReceiptRequired() {
    const title = 'Issue a receipt first';
    if (!canIssueDocuments) {
      await askConfirmation({
        title,
        message: 'A manager has to issue the receipt before the vehicle is handed back.',
      });
      return;
    }
    const actions = [
      {
        icon: 'receipt-text-outline',
        label: 'Issue receipt',
        onPress: () => navigation.navigate('IssueReceipt', { orderId: order.id }),
      },
      {
        icon: 'gift-outline',
        label: 'No charge',
        description: 'For warranty or goodwill work',
        onPress: () => openOverlay(NoChargeSheet, { order }),
      },
      {
        icon: 'alert-outline',
        label: 'Deliver without a receipt',
        description: 'Issue it later',
        onPress: askOverrideReason,
      },
    ];
    await openOverlay(ActionSheet, { title, actions });
  }

  const [moveOrder] = useWriteAction(async (targetStatus, lastStepFields) => {
    const steps = listStatusSteps(order, targetStatus);
    const blocker = steps
      .map(({ fromStatus, status }) =>
        findStatusBlocker({ order: { ...order, status: fromStatus }, status, role, today }),
      )
      .find(Boolean);
    const startsWork = steps.some(
      ({ fromStatus, status }) => fromStatus === 'awaiting_approval' && status === 'in_progress',
    );

    if (blocker === 'quote_required') {
      await explainQuoteRequired();
    } else if (blocker === 'receipt_required') {
      await explainReceiptRequired();
    } else if (blocker) {
      throw new AppError(blocker, `cannot move order ${order.id} from ${order.status} to ${targetStatus}`);
    } else if (!startsWork || findApprovedQuote(order) || (await askConfirmation(UNAPPROVED_WORK_PROMPT))) {
      const fields = { ...lastStepFields, requiresApproval: startsWork && hasPendingApproval(order) };
      await dispatch(queueWrites(buildStatusWrites(order, targetStatus, fields)));
    }
  });
  return moveOrder;
}
