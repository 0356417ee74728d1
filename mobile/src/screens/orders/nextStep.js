// A step has `label` and `icon`, with a `status` to move to, a `screen` and its `params` to open, or the name of an
// `action` of StepButton. Someone else's step has only `waitingMessage`.

import {
  findActiveReceipt,
  findApprovedQuote,
  getQuoteStatus,
  hasFoundWork,
  hasSentQuote,
  isOrderBooked,
  isQuoteRejected,
} from '@hoistbook/domain';

const START_WORK = { label: 'Start work', icon: 'wrench-outline', status: 'in_progress' };
const CREATE_QUOTE = { label: 'Create quote', icon: 'file-document-outline', screen: 'Quote' };
const QUICK_SALE = { label: 'Approve and take payment', icon: 'cash-fast', action: 'approveAndTakePayment' };

function getQuotingStep(order, { today, canIssueDocuments }) {
  if (findApprovedQuote(order) || isQuoteRejected(order)) {
    return getApprovalStep(order, { today, canIssueDocuments });
  }
  if (hasSentQuote(order, today)) {
    return { label: 'Move to Awaiting approval', icon: 'timer-sand', status: 'awaiting_approval' };
  }
  if (order.lines.length > 0 && canIssueDocuments) {
    return CREATE_QUOTE;
  }
  if (order.status === 'received') {
    return { label: 'Start diagnosing', icon: 'magnify', status: 'diagnosing' };
  }
  if (canIssueDocuments) {
    return { label: 'Add parts and labor', icon: 'plus', action: 'addWork' };
  }
  return hasFoundWork(order)
    ? { waitingMessage: 'A manager sends the quote next.' }
    : { label: 'Found more work', icon: 'flag-outline', action: 'reportFoundWork' };
}

function getApprovalStep(order, { today, canIssueDocuments }) {
  if (findApprovedQuote(order)) {
    return START_WORK;
  }
  if (isQuoteRejected(order)) {
    return canIssueDocuments
      ? { label: 'Bill diagnosis only', icon: 'receipt-text-outline', action: 'billDiagnosis' }
      : { waitingMessage: 'A manager decides what’s next.' };
  }
  if (!canIssueDocuments) {
    return { waitingMessage: 'Waiting for the customer’s answer.' };
  }
  const quote = order.quotes.findLast((candidate) => getQuoteStatus(candidate, today) === 'sent');
  return quote
    ? {
        label: 'Record answer',
        icon: 'check-decagram-outline',
        screen: 'Quote',
        params: { quoteId: quote.id },
      }
    : { label: 'Revise quote', icon: 'file-document-edit-outline', screen: 'Quote' };
}

function getHandoverStep(order, { canIssueDocuments }) {
  if (findActiveReceipt(order)) {
    return { label: 'Mark delivered', icon: 'key-chain-variant', status: 'delivered' };
  }
  return canIssueDocuments
    ? { label: 'Issue receipt', icon: 'receipt-text-outline', screen: 'IssueReceipt' }
    : { waitingMessage: 'A manager issues the receipt next.' };
}

function getStatusStep(order, viewer) {
  switch (order.status) {
    case 'received':
    case 'diagnosing':
      return getQuotingStep(order, viewer);
    case 'awaiting_approval':
      return getApprovalStep(order, viewer);
    case 'in_progress':
      return { label: 'Mark ready', icon: 'check', status: 'ready' };
    case 'ready':
      return getHandoverStep(order, viewer);
    default:
      return null;
  }
}

/**
 * Returns the footer's `nextStep`, which is null for a closed order, and its alternative `otherStep` or null. A booked
 * order can be quoted before its vehicle arrives.
 */
export function getOrderSteps(order, viewer) {
  const statusStep = getStatusStep(order, viewer);
  if (!isOrderBooked(order)) {
    return { nextStep: statusStep, otherStep: statusStep === CREATE_QUOTE ? QUICK_SALE : null };
  }
  const nextStep = viewer.canIssueDocuments
    ? { label: 'Arrived', icon: 'car-arrow-left', action: 'recordArrival' }
    : { waitingMessage: 'A manager checks it in on arrival.' };
  return { nextStep, otherStep: statusStep.screen === 'Quote' ? statusStep : null };
}
