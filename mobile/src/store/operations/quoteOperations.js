import { isQuoteUnanswered } from '@hoistbook/domain';

import { defineOrderChildOperations, defineOrderOperation } from './orderChildOperations';

const operations = defineOrderChildOperations({
  arrayName: 'quotes',
  getUrl: () => '/quotes',
  getDefaults: () => ({ status: 'draft', number: null, snapshot: null, sentAt: null, declinedLineIds: [] }),
});

/** The quote's `number` and `snapshot` stay null until the server has the write. */
function freezeDraft(order, draft, sentAt) {
  for (const quote of order.quotes.filter(isQuoteUnanswered)) {
    quote.status = 'replaced';
  }
  Object.assign(draft, { lines: order.lines.map((line) => ({ ...line })), total: order.total, sentAt });
}

export const quoteOperations = {
  createQuote: operations.create,
  updateQuote: operations.update,
  answerQuote: defineOrderOperation({
    findEditedRecord: operations.update.findEditedRecord,
    buildRequest: operations.update.buildRequest,
    applyToOrder(order, { id, expectedTotal, ...answer }, { updatedAt }) {
      const quote = order.quotes.find((candidate) => candidate.id === id);
      if (quote?.status === 'draft') {
        freezeDraft(order, quote, updatedAt);
      } else if (!quote || !isQuoteUnanswered(quote)) {
        return;
      }
      const approvedAt = answer.status === 'accepted' ? updatedAt : null;
      Object.assign(quote, answer, { approvedAt, updatedAt, isPending: true });
      order.lines = order.lines.filter((line) => !quote.declinedLineIds.includes(line.id));
    },
  }),
};
