import { getDisplayStatus, QUOTE_STATUS_DISPLAY } from './quoteDisplay';

/** Returns a section for each display status. Waiting quotes are sorted by expiry, soonest first. */
export function buildQuoteSections(items, today) {
  return Object.entries(QUOTE_STATUS_DISPLAY).map(([status, { sectionTitle }]) => {
    const data = items.filter(({ order, quote }) => getDisplayStatus(order, quote, today) === status);
    if (status === 'sent') {
      data.sort((left, right) => Date.parse(left.quote.validUntil) - Date.parse(right.quote.validUntil));
    }
    return { key: status, title: sectionTitle, count: data.length, data };
  });
}
