import { applyAnswer, isQuoteUnanswered, issueDraft, listQuoteFollowUps } from '@hoistbook/domain';

import { listRecordsByField } from '../recordTable';
import {
  changeOrderItem,
  defineOrderChildOperations,
  defineOrderOperation,
  findOrderItem,
} from './orderChildOperations';
import { updateVehicleHistory } from './vehicleEffects';

const operations = defineOrderChildOperations({ recordType: 'quote', arrayName: 'quotes', getUrl: () => '/quotes' });

/** An accepted draft's `number` and `snapshot` stay null until the server has the write. */
function answerQuote(order, { id, ...answer }, { updatedAt }, editor) {
  const quote = findOrderItem(order, 'quotes', id);
  if (!quote || (quote.status !== 'draft' && !isQuoteUnanswered(quote))) {
    return order;
  }
  const sentOrder = quote.status === 'draft' ? issueDraft(order, id, { sentAt: updatedAt }) : order;
  const answeredOrder = applyAnswer(sentOrder, id, answer, updatedAt);
  for (const reminder of listQuoteFollowUps(listRecordsByField(editor.tables.reminders, 'orderId', order.id))) {
    editor.putRecord('reminders', { ...reminder, done: true });
  }
  updateVehicleHistory(editor, answeredOrder);
  return changeOrderItem(answeredOrder, 'quotes', id, (answeredQuote) => answeredQuote);
}

export const quoteOperations = {
  createQuote: operations.create,
  updateQuote: operations.update,
  answerQuote: defineOrderOperation({
    findEditedRecord: operations.update.findEditedRecord,
    buildRequest: operations.update.buildRequest,
    changeOrder: answerQuote,
  }),
};
