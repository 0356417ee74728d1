import { compareQuoteLines, listApprovedLinesAfter } from './approvals.js';
import { getCurrentCost, isLineAsQuoted, matchQuotedLines, pickQuotedValues } from './quotedLines.js';
import { getQuoteStatus, isQuoteUnanswered } from './quotes.js';
import { pickFields } from './records.js';
import { getOrderWriteTime } from './writeTimes.js';

const MINUTE_MS = 60 * 1000;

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

/** Returns the items of `compareQuoteLines` that the customer decides on: the new and the increased lines. */
export function listAskedItems(order, quote) {
  return compareQuoteLines(order, quote).filter(({ line, isApproved }) => !isApproved && !line.isShopSupplies);
}

/** Returns the error message if `declinedLineIds` cannot be declined on `quote`, and otherwise null. */
export function findDeclineError({ order, quote, declinedLineIds }) {
  const declinedItems = compareQuoteLines(order, quote).filter(({ line }) => declinedLineIds.includes(line.id));
  if (declinedItems.length < declinedLineIds.length) {
    return 'A declined line isn’t on this quote.';
  }
  if (declinedItems.some(({ line }) => line.isShopSupplies)) {
    return 'Shop supplies follow the labor, and can’t be declined by themselves.';
  }
  if (declinedItems.some(({ isApproved }) => isApproved)) {
    return 'Work that was approved before can’t be declined.';
  }
  const approvedLines = listApprovedLinesAfter(order, { ...quote, declinedLineIds });
  return approvedLines.length === 0 ? 'Keep at least one line, or mark the quote rejected.' : null;
}

/** Returns the error message if `approvedAt` cannot be the time of an approval, and otherwise null. */
export function findApprovalTimeError({ order, approvedAt, writtenAt }) {
  if (approvedAt > writtenAt) {
    return 'Choose a time that has already passed.';
  }
  // A picked time has no seconds.
  const isBeforeOrder = Date.parse(approvedAt) + MINUTE_MS <= Date.parse(order.openedAt);
  return isBeforeOrder ? 'Choose a time after the order was opened.' : null;
}

function changeQuote(order, quoteId, changes) {
  return { ...order, quotes: order.quotes.map((quote) => (quote.id === quoteId ? { ...quote, ...changes } : quote)) };
}

/**
 * Returns `order` in which the draft `quoteId` is sent with the current lines, and replaces any unanswered quote.
 * `issueFields` has the company's `suppliesRate`, and on the server also `number` and `snapshot`.
 */
export function issueDraft(order, quoteId, issueFields, updatedAt) {
  const draft = order.quotes.find((quote) => quote.id === quoteId);
  const otherQuotes = order.quotes
    .filter((quote) => quote !== draft)
    .map((quote) => (isQuoteUnanswered(quote) ? { ...quote, status: 'replaced', updatedAt } : quote));
  const sentQuote = {
    ...draft,
    ...issueFields,
    status: 'sent',
    lines: order.lines,
    total: order.total,
    sentAt: getOrderWriteTime(order, updatedAt),
    updatedAt,
  };
  // A quote that was queued offline does not cover work that was found after it.
  const clearedFields = !(order.foundWorkAt > updatedAt) && { foundWorkAt: null, foundWorkBy: null };
  return { ...order, ...clearedFields, quotes: [...otherQuotes, sentQuote] };
}

/**
 * Returns the order's lines, in which a declined line is removed or back at its approved values. A line that was edited
 * after `quote` is not what the customer declined, and stays.
 */
function declineLines(order, quote, { declinedLineIds, updatedAt }) {
  const versions = matchQuotedLines(order.lines, quote.lines);
  const declinedItems = compareQuoteLines(order, quote).filter(({ line }) => declinedLineIds.includes(line.id));
  return order.lines.flatMap((line) => {
    const item = declinedItems.find((declinedItem) => declinedItem.line === versions.get(line.id));
    if (!item || !isLineAsQuoted(line, item.line)) {
      return [line];
    }
    return item.approvedLine ? [{ ...line, ...pickQuotedValues(line, item.approvedLine), updatedAt }] : [];
  });
}

/** Returns the lines of `quote` with the costs that they have on `order`, so that a declined part keeps its latest one. */
function copyCurrentCosts(order, quote) {
  return quote.lines.map((quotedLine) => {
    const line = order.lines.find(({ id }) => id === quotedLine.id);
    return line ? { ...quotedLine, unitCost: getCurrentCost(line, quotedLine) } : quotedLine;
  });
}

/** Returns `order` with the customer's `answer` to the sent quote `quoteId`. A rejection leaves the lines unchanged. */
export function applyAnswer(order, quoteId, answer, updatedAt) {
  const { status, declinedLineIds = [], approvedAt = updatedAt } = answer;
  if (status === 'rejected') {
    return changeQuote(order, quoteId, { status, updatedAt });
  }
  const quote = order.quotes.find(({ id }) => id === quoteId);
  const approval = {
    ...pickFields(answer, ['approvedByName', 'approvalMethod', 'approvalContact', 'signaturePath']),
    declinedLineIds,
    approvedAt: getOrderWriteTime(order, approvedAt),
  };
  return {
    ...changeQuote(order, quoteId, { status, ...approval, lines: copyCurrentCosts(order, quote), updatedAt }),
    lines: declineLines(order, quote, { declinedLineIds, updatedAt }),
  };
}
