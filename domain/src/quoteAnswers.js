import { getOrderApprovedLines, getQuoteStatus, isQuoteUnanswered } from './quotes.js';

const ANSWER_BLOCKERS = {
  draft: { accepted: null, rejected: 'quote_required' },
  sent: { accepted: null, rejected: null },
  expired: { accepted: 'quote_expired', rejected: null },
  replaced: { accepted: 'quote_replaced', rejected: 'quote_replaced' },
  accepted: { accepted: 'quote_answered', rejected: 'quote_answered' },
  rejected: { accepted: 'quote_answered', rejected: 'quote_answered' },
};

/** Returns the error code that blocks the answer `status` ("accepted" or "rejected"), or null when it is allowed. */
export function findAnswerBlocker({ quote, status, today }) {
  return ANSWER_BLOCKERS[getQuoteStatus(quote, today)][status];
}

/** True when `quote` already has this outcome. `declinedLineIds` has no duplicates. */
export function hasSameAnswer(quote, { status, declinedLineIds }) {
  return (
    quote.status === status &&
    quote.declinedLineIds.length === declinedLineIds.length &&
    declinedLineIds.every((lineId) => quote.declinedLineIds.includes(lineId))
  );
}

/** Declining a line that was approved before would remove work that can already be done. */
export function canDeclineLine(order, lineId) {
  return !getOrderApprovedLines(order).some((line) => line.id === lineId);
}

/** Returns the message that says why `declinedLineIds` cannot be declined on `quote`, or null when they can. */
export function findDeclineError({ order, quote, declinedLineIds }) {
  if (!declinedLineIds.every((lineId) => quote.lines.some((line) => line.id === lineId))) {
    return 'A declined line isn’t on this quote.';
  }
  if (!declinedLineIds.every((lineId) => canDeclineLine(order, lineId))) {
    return 'Work that was approved before can’t be declined.';
  }
  return declinedLineIds.length === quote.lines.length ? 'Keep at least one line, or mark the quote rejected.' : null;
}

function changeQuote(order, quoteId, changes) {
  return { ...order, quotes: order.quotes.map((quote) => (quote.id === quoteId ? { ...quote, ...changes } : quote)) };
}

/**
 * Returns `order` in which the draft `quoteId` is sent with the current lines, and replaces any unanswered quote.
 * `issueFields` has `sentAt`, and on the server also `number` and `snapshot`.
 */
export function issueDraft(order, quoteId, issueFields) {
  const updatedAt = issueFields.sentAt;
  const draft = order.quotes.find((quote) => quote.id === quoteId);
  const otherQuotes = order.quotes
    .filter((quote) => quote !== draft)
    .map((quote) => (isQuoteUnanswered(quote) ? { ...quote, status: 'replaced', updatedAt } : quote));
  const sentQuote = { ...draft, ...issueFields, status: 'sent', lines: order.lines, total: order.total, updatedAt };
  return { ...order, quotes: [...otherQuotes, sentQuote] };
}

/** Returns `order` with the customer's `answer` to the sent quote `quoteId`. Declined lines leave the order. */
export function applyAnswer(order, quoteId, answer, answeredAt) {
  const { status, approvedByName = null, approvalMethod = null, declinedLineIds = [] } = answer;
  const approval = status === 'accepted' && { approvedByName, approvalMethod, declinedLineIds, approvedAt: answeredAt };
  return {
    ...changeQuote(order, quoteId, { status, ...approval, updatedAt: answeredAt }),
    lines: order.lines.filter((line) => !declinedLineIds.includes(line.id)),
  };
}

export {
  calculateUnapprovedAmount,
  compareQuoteLines,
  getApprovalStates,
  isQuoteRejected,
  isSameWork,
  listApprovals,
  listApprovedLines,
  listApprovedLinesAfter,
  listApprovedLinesBefore,
  listApprovedWork,
  listUnapprovedLines,
  matchQuotedLines,
} from './approvals.js';
