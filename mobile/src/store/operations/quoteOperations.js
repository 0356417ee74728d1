import {
  applyAnswer,
  changeDismissedLines,
  isQuoteUnanswered,
  issueDraft,
  listQuoteFollowUps,
} from '@hoistbook/domain';

import { listRecordsByField } from '../recordTable';
import { applyPendingSupplies } from './lineOperations';
import {
  changeOrderItem,
  defineOrderChildOperations,
  defineOrderOperation,
  findOrderItem,
} from './orderChildOperations';
import { updateVehicleHistory } from './vehicleEffects';

const operations = defineOrderChildOperations({
  recordType: 'quote',
  arrayName: 'quotes',
  getUrl: () => '/quotes',
  // The `updatedAt` of an answered quote stays the time at which the answer was recorded.
  applyChanges: (quote, changes) => ({
    ...quote,
    ...(changes.approvedAt ? { approvedAt: changes.approvedAt } : changes),
  }),
});

/** An accepted draft's `number` and `snapshot` stay null until the server has the write. */
function answerQuote(order, { id, ...answer }, write, editor) {
  const { company, updatedAt } = write;
  const quote = findOrderItem(order, 'quotes', id);
  if (!quote || (quote.status !== 'draft' && !isQuoteUnanswered(quote))) {
    return order;
  }
  const sentOrder =
    quote.status === 'draft' ? issueDraft(order, id, { suppliesRate: company.suppliesRate }, updatedAt) : order;
  const answeredOrder = applyAnswer(sentOrder, id, answer, updatedAt);
  for (const reminder of listQuoteFollowUps(listRecordsByField(editor.tables.reminders, 'orderId', order.id))) {
    editor.putRecord('reminders', { ...reminder, done: true });
  }
  updateVehicleHistory(editor, answeredOrder);
  const pendingOrder = changeOrderItem(answeredOrder, 'quotes', id, (answeredQuote) => answeredQuote);
  return answer.declinedLineIds?.length > 0 ? applyPendingSupplies(editor, pendingOrder, write) : pendingOrder;
}

/** The payload has the declined `lines` themselves, because their order may no longer be cached. */
function dismissDeclinedLines(editor, { id, quoteId, lines, isDismissed }) {
  const lineIds = lines.map((line) => line.id);
  const vehicle = editor.getRecord('vehicles', id);
  if (vehicle) {
    const otherLines = vehicle.declinedLines.filter((line) => !lineIds.includes(line.id));
    editor.putRecord('vehicles', { ...vehicle, declinedLines: isDismissed ? otherLines : [...lines, ...otherLines] });
  }
  const order = editor.getRecord('orders', lines[0].orderId);
  if (order) {
    const changeQuote = (quote) =>
      quote.id === quoteId ? changeDismissedLines(quote, { lineIds, isDismissed }) : quote;
    editor.putRecord('orders', { ...order, quotes: order.quotes.map(changeQuote) });
  }
}

export const quoteOperations = {
  createQuote: operations.create,
  updateQuote: operations.update,
  answerQuote: defineOrderOperation({
    findEditedRecord: operations.update.findEditedRecord,
    buildRequest: operations.update.buildRequest,
    changeOrder: answerQuote,
  }),
  discardDraft: defineOrderOperation({
    buildRequest: operations.delete.buildRequest,
    changeOrder: (order, { id }) => ({
      ...order,
      quotes: order.quotes.filter((quote) => quote.id !== id || quote.status !== 'draft'),
    }),
  }),
  dismissDeclinedLines: {
    kind: 'action',
    tableName: 'vehicles',
    getRecordId: ({ id }) => id,
    buildRequest: ({ id, lines, ...data }) => ({
      method: 'PATCH',
      url: `/vehicles/${id}/declined-lines`,
      data: { ...data, lineIds: lines.map((line) => line.id) },
    }),
    applyWrite: dismissDeclinedLines,
  },
};
