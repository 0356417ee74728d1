import {
  areLinesLocked,
  calculateApprovedTotal,
  DAY_MS,
  findDraftQuote,
  getQuoteState,
  isQuoteUnanswered,
} from '@hoistbook/domain';

import { formatDay, formatShortDate, parseLocalDate } from '../../utils/dateFormat';
import { formatCount, formatMoney } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/textFormat';

const NEAR_EXPIRY_NAMES = ['today', 'tomorrow'];

/** In the order of the Quotes screen's sections. */
export const QUOTE_STATUS_DISPLAY = {
  sent: { label: 'Sent', tone: 'info', sectionTitle: 'Waiting for an answer' },
  expired: { label: 'Expired', tone: 'neutral', sectionTitle: 'Expired' },
  draft: { label: 'Draft', tone: 'neutral', sectionTitle: 'Drafts' },
  accepted: { label: 'Accepted', tone: 'success', sectionTitle: 'Accepted' },
  rejected: { label: 'Rejected', tone: 'danger', sectionTitle: 'Rejected' },
  replaced: { label: 'Replaced', tone: 'neutral', sectionTitle: 'Replaced' },
  closed: { label: 'No answer', tone: 'neutral', sectionTitle: 'Closed without an answer' },
};

/** Returns a key of QUOTE_STATUS_DISPLAY. A quote stops waiting for an answer once its order is closed or billed. */
export function getDisplayStatus(order, quote, today) {
  return isQuoteUnanswered(quote) && areLinesLocked(order) ? 'closed' : getQuoteState(order, quote, today);
}

/** Returns the order's quotes without the drafts that can no longer be sent, oldest first. */
export function listVisibleQuotes(order) {
  const draft = !areLinesLocked(order) && findDraftQuote(order);
  return order.quotes.filter((quote) => quote.status !== 'draft' || quote === draft);
}

/** A quote that was approved in person has no number until it has synced. */
export function formatQuoteName(quote) {
  return quote.number ?? (quote.status === 'draft' ? 'Draft quote' : 'New quote');
}

/** A numbered quote keeps the currency that it was sent in. */
export function getQuoteCurrency(quote, company) {
  return (quote.snapshot ?? company).currency;
}

/** Formats a draft's live total, an accepted quote's approved total, or else the total that was sent. */
export function formatQuoteTotal({ order, quote, company }) {
  const { total } = quote.status === 'draft' ? order : quote;
  const amount = quote.status === 'accepted' ? calculateApprovedTotal(order, quote) : total;
  return formatMoney(amount, getQuoteCurrency(quote, company));
}

export function formatValidUntil(quote) {
  return formatShortDate(parseLocalDate(quote.validUntil));
}

/** Returns the date that matters for the quote's display `status`, such as "Expires tomorrow". */
export function describeQuoteTiming(quote, status, today) {
  switch (quote.status === 'accepted' ? quote.status : status) {
    case 'draft':
      return 'Not sent yet';
    case 'sent': {
      const remainingDayCount = (Date.parse(quote.validUntil) - Date.parse(today)) / DAY_MS;
      return `Expires ${NEAR_EXPIRY_NAMES[remainingDayCount] ?? formatValidUntil(quote)}`;
    }
    case 'expired':
      return `Expired ${formatValidUntil(quote)}`;
    case 'accepted': {
      const declinedCount = quote.declinedLineIds.length;
      const declinedText = declinedCount > 0 && `${formatCount(declinedCount, 'line')} declined`;
      return joinDetails(`Approved ${formatDay(quote.approvedAt)}`, declinedText);
    }
    case 'rejected':
      return `Rejected ${formatDay(quote.updatedAt)}`;
    default:
      return `Sent ${formatDay(quote.sentAt)}`;
  }
}
