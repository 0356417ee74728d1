// Each function returns the order after one step, as the server stores it.

import { applyAnswer, buildNewRecord, calculateTotals, findLatestQuote, issueDraft } from '../../src/index.js';

/** Each quote of an order is sent and answered one day after the one before. */
const getQuoteTime = (quoteCount) => new Date(Date.UTC(2027, 0, quoteCount)).toISOString();

export function addLines(order, ...lines) {
  return { ...order, lines: [...order.lines, ...lines] };
}

export function editLine(order, lineId, changes) {
  return { ...order, lines: order.lines.map((line) => (line.id === lineId ? { ...line, ...changes } : line)) };
}

export function removeLine(order, lineId) {
  return { ...order, lines: order.lines.filter((line) => line.id !== lineId) };
}

export function sendQuote(order, issueFields) {
  const quoteCount = order.quotes.length + 1;
  const draft = buildNewRecord('quote', { id: `quote-${quoteCount}`, orderId: order.id }, getQuoteTime(quoteCount));
  const draftedOrder = { ...order, ...calculateTotals(order.lines), quotes: [...order.quotes, draft] };
  return issueDraft(draftedOrder, draft.id, { number: `Q-${quoteCount}`, ...issueFields }, draft.createdAt);
}

export function answerQuote(order, answer) {
  const answeredAt = getQuoteTime(order.quotes.length);
  return applyAnswer(order, findLatestQuote(order).id, { status: 'accepted', ...answer }, answeredAt);
}

/** Sends a quote, and accepts it without `declinedLineIds`. */
export function approveOrder(order, declinedLineIds = []) {
  return answerQuote(sendQuote(order), { declinedLineIds });
}

export function rejectOrder(order) {
  return answerQuote(sendQuote(order), { status: 'rejected' });
}
