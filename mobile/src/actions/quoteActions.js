import { diffLines, getOrderApprovedLines, isOrderBefore, pickEditableFields } from '@hoistbook/domain';

import { buildCreateLineWrite } from '../store/operations/lineOperations';
import { buildStatusWrites } from '../store/operations/statusOperations';
import { selectOrder } from '../store/recordSelectors';
import { requestOrder, requireSyncedOrder } from '../sync/directRequests';
import { queueWrite, queueWrites } from '../sync/queueWrites';
import { AppError } from '../utils/AppError';

function buildAdvanceWrites(order, status, lastStepFields) {
  return isOrderBefore(order, status) ? buildStatusWrites(order, status, lastStepFields) : [];
}

/** A draft is stored only when its date is changed or it is issued, so that looking at one leaves no record. */
function buildDraftWrites(order, { id, validUntil }) {
  const storedQuote = order.quotes.find((quote) => quote.id === id);
  if (storedQuote?.validUntil === validUntil) {
    return [];
  }
  return [{ type: storedQuote ? 'updateQuote' : 'createQuote', payload: { orderId: order.id, id, validUntil } }];
}

function buildAcceptWrite({ orderId, id, total }, approval) {
  return { type: 'answerQuote', payload: { orderId, id, status: 'accepted', ...approval, expectedTotal: total } };
}

export function saveDraft(order, draft) {
  return queueWrites(buildDraftWrites(order, draft));
}

/** Resolves to the numbered quote. The draft is stored first, so a repeat after any failure gets the same number. */
export function sendDraft(order, draft) {
  return async (dispatch) => {
    await dispatch(saveDraft(order, draft));
    await dispatch(requireSyncedOrder(order.id));
    const request = { method: 'POST', url: `/quotes/${draft.id}/send`, data: { expectedTotal: draft.total } };
    const { quotes } = await dispatch(requestOrder(request));
    return quotes.find((quote) => quote.id === draft.id);
  };
}

/** Queues the steps to `status`, unless the order has reached it. */
export function advanceOrder(orderId, status) {
  return (dispatch, getState) => dispatch(queueWrites(buildAdvanceWrites(selectOrder(getState(), orderId), status)));
}

/** Queues the draft, its acceptance and the start of work together. The server numbers the quote. */
export function approveDraft(draft, approval) {
  return async (dispatch, getState) => {
    const order = selectOrder(getState(), draft.orderId);
    if (order.total !== draft.total) {
      throw new AppError('total_changed', `total of order ${order.id} is ${order.total}, expected ${draft.total}`);
    }
    const writes = [
      ...buildDraftWrites(order, draft),
      buildAcceptWrite(draft, approval),
      ...buildAdvanceWrites(order, 'in_progress', { requiresApproval: true }),
    ];
    await dispatch(queueWrites(writes));
  };
}

export function acceptQuote(quote, approval) {
  return queueWrites([buildAcceptWrite(quote, approval)]);
}

export function rejectQuote({ orderId, id }) {
  return queueWrite('answerQuote', { orderId, id, status: 'rejected' });
}

/** Queues the line writes that return the order to its approved quote. */
export function restoreApprovedLines(order) {
  const { removedLines, changedLines, addedLines } = diffLines(order.lines, getOrderApprovedLines(order));
  return queueWrites([
    ...removedLines.map(({ id }) => ({ type: 'deleteLine', payload: { orderId: order.id, id } })),
    ...changedLines.map((line) => ({
      type: 'updateLine',
      payload: { orderId: order.id, id: line.id, ...pickEditableFields('line', line) },
    })),
    ...addedLines.map((line) => buildCreateLineWrite(order.id, line)),
  ]);
}
