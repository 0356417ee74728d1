import { calculateTotals } from './totals.js';

export const APPROVAL_METHODS = ['in_person', 'phone', 'message'];

/** Expiry is derived: a sent quote is valid through `validUntil`. `today` is the company's local date. */
export function getQuoteStatus(quote, today) {
  if (quote.status !== 'sent' && quote.status !== 'expired') {
    return quote.status;
  }
  return quote.validUntil < today ? 'expired' : 'sent';
}

/** True when a quote is accepted, or sent and unexpired. */
export function hasSentQuote(order, today) {
  return order.quotes.some((quote) => ['sent', 'accepted'].includes(getQuoteStatus(quote, today)));
}

/** Returns the newest accepted quote. */
export function findApprovedQuote(order) {
  return order.quotes.findLast((quote) => quote.status === 'accepted');
}

export function getApprovedLines(quote) {
  return quote.lines.filter((line) => !quote.declinedLineIds.includes(line.id));
}

export function calculateApprovedTotal(quote) {
  return calculateTotals(getApprovedLines(quote)).total;
}
