// A quote is a "draft" until it gets its number and is "sent". It then becomes "accepted" or "rejected" by an answer,
// which is final, or "replaced" when a revision is numbered first. An order's numbered quotes are sorted by number.

import { addDaysToLocalDate } from './dates.js';
import { listLineDifferences } from './quotedLines.js';

/** True for a sent quote, expired or not, that has neither an answer nor a revision. */
export function isQuoteUnanswered(quote) {
  return quote.status === 'sent' || quote.status === 'expired';
}

/** Expiry is derived: a sent quote is valid through `validUntil`. `today` is the company's local date. */
export function getQuoteStatus(quote, today) {
  if (!isQuoteUnanswered(quote)) {
    return quote.status;
  }
  return quote.validUntil < today ? 'expired' : 'sent';
}

/** Like `getQuoteStatus`, but an accepted quote is "replaced" once a later one is accepted. */
export function getQuoteState(order, quote, today) {
  const isSuperseded = quote.status === 'accepted' && findApprovedQuote(order).id !== quote.id;
  return isSuperseded ? 'replaced' : getQuoteStatus(quote, today);
}

export function getDefaultValidUntil(company, today) {
  return addDaysToLocalDate(today, company.quoteValidityDays);
}

/** True when a quote is accepted, or sent and unexpired. */
export function hasSentQuote(order, today) {
  return order.quotes.some((quote) => ['sent', 'accepted'].includes(getQuoteStatus(quote, today)));
}

/** Returns the order's current draft. A draft that is older than another quote is abandoned. */
export function findDraftQuote(order) {
  const quote = order.quotes.at(-1);
  return quote?.status === 'draft' ? quote : undefined;
}

/** Returns the newest quote that is not a draft. */
export function findLatestQuote(order) {
  return order.quotes.findLast((quote) => quote.status !== 'draft');
}

/** Returns the newest accepted quote. */
export function findApprovedQuote(order) {
  return order.quotes.findLast((quote) => quote.status === 'accepted');
}

/** Returns the order's current lines as the draft `id`. A stored validity date that has passed gives way to the default. */
export function buildDraftQuote(order, { id, company, today }) {
  const storedValidUntil = order.quotes.find((quote) => quote.id === id)?.validUntil;
  return {
    id,
    orderId: order.id,
    number: null,
    status: 'draft',
    lines: order.lines,
    total: order.total,
    suppliesRate: company.suppliesRate,
    declinedLineIds: [],
    validUntil: storedValidUntil >= today ? storedValidUntil : getDefaultValidUntil(company, today),
  };
}

/** Returns the sent quote that has the order's current lines, or else a draft of them. An unstored draft gets `newId`. */
export function getQuoteOfCurrentLines(order, { company, today, newId }) {
  const quote = findLatestQuote(order);
  const isWaiting = Boolean(quote) && getQuoteStatus(quote, today) === 'sent';
  return isWaiting && quote.total === order.total && listLineDifferences(order.lines, quote.lines).length === 0
    ? quote
    : buildDraftQuote(order, { id: findDraftQuote(order)?.id ?? newId, company, today });
}
