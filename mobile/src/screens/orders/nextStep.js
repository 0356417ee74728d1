import { findActiveReceipt, findApprovedQuote, getQuoteStatus, hasSentQuote, isReadyForQuote } from '@hoistbook/domain';

const START_WORK = { label: 'Start work', icon: 'wrench-outline', status: 'in_progress' };

function getQuotingStep(order, { today, canIssueDocuments }) {
  if (findApprovedQuote(order)) {
    return START_WORK;
  }
  if (hasSentQuote(order, today)) {
    return { label: 'Move to Awaiting approval', icon: 'timer-sand', status: 'awaiting_approval' };
  }
  if (order.lines.length > 0 && canIssueDocuments) {
    return { label: 'Create quote', icon: 'file-document-outline', screen: 'Quote' };
  }
  if (order.status === 'received') {
    return { label: 'Start diagnosing', icon: 'magnify', status: 'diagnosing' };
  }
  if (canIssueDocuments) {
    return { label: 'Add parts and labor', icon: 'plus', addsLine: true };
  }
  return isReadyForQuote(order)
    ? { waitingMessage: 'A manager sends the quote next.' }
    : { label: 'Ready for quote', icon: 'flag-outline', marksReadyForQuote: true };
}

function getApprovalStep(order, { today, canIssueDocuments }) {
  if (findApprovedQuote(order)) {
    return START_WORK;
  }
  if (!canIssueDocuments) {
    return { waitingMessage: 'Waiting for the customer. A manager records their answer.' };
  }
  const quote = order.quotes.findLast((candidate) => getQuoteStatus(candidate, today) === 'sent');
  return quote
    ? {
        label: 'Record customer’s answer',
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

/**
 * Returns what the order's footer offers, or null for a closed order. A step has `label` and `icon`, with a `status` to
 * move to, a `screen` and its `params` to open, `addsLine` or `marksReadyForQuote`. Someone else's step has only
 * `waitingMessage`.
 */
export function getNextStep(order, viewer) {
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
