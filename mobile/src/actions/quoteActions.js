import {
  expectedLineSchema,
  findApprovalTimeError,
  getLocalDate,
  getQuoteOfCurrentLines,
  isOrderBefore,
  listLineDifferences,
  MAX_DOCUMENT_PHOTO_COUNT,
  pickFields,
  pickQuotedValues,
} from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';

import { selectQueuedCustomerPhotos } from '../store/mediaSelectors';
import { buildCreateLineWrite } from '../store/operations/lineOperations';
import { buildStatusWrites } from '../store/operations/statusOperations';
import { selectOrder, selectOrderCustomer } from '../store/recordSelectors';
import { selectCompany } from '../store/sessionSelectors';
import { getServerTimestamp } from '../sync/clockOffset';
import { requestOrder, requireSyncedOrder } from '../sync/directRequests';
import { buildDeleteItemWrite, buildEditWrite, queueEdit, queueWrite, queueWrites } from '../sync/queueWrites';
import { AppError, createFieldError } from '../utils/AppError';
import { showErrorToast, showToast } from '../utils/toast';
import { requireUploadedPhotos } from './mediaActions';

/** Returns the steps to `status`, unless the order has reached it. Each step gets `stepFields`. */
function buildAdvanceWrites(order, status, stepFields) {
  const writes = isOrderBefore(order, status) ? buildStatusWrites(order, status) : [];
  return writes.map((write) => ({ ...write, payload: { ...write.payload, ...stepFields } }));
}

/** A draft is stored only when its date is changed or it is issued, so that looking at one leaves no record. */
function buildDraftWrites(order, { id, validUntil }) {
  const storedQuote = order.quotes.find((quote) => quote.id === id);
  if (storedQuote?.validUntil === validUntil) {
    return [];
  }
  return [{ type: storedQuote ? 'updateQuote' : 'createQuote', payload: { orderId: order.id, id, validUntil } }];
}

/** Returns the write that undoes an item of `listLineDifferences`. */
function buildRestoreWrite(orderId, { line, quotedLine }) {
  if (!line) {
    return buildCreateLineWrite(orderId, quotedLine);
  }
  if (!quotedLine) {
    return buildDeleteItemWrite('deleteLine', line);
  }
  const changes = pickQuotedValues(line, quotedLine);
  return buildEditWrite('updateLine', { ids: { orderId, id: line.id }, record: line, changes });
}

/** A draft is stored first. A sent quote first gets back its changed and removed lines; added lines stay unapproved. */
function buildAcceptWrites(state, quote, approval) {
  const order = selectOrder(state, quote.orderId);
  const payload = { orderId: order.id, id: quote.id, status: 'accepted', ...approval, expectedTotal: quote.total };
  const differences = listLineDifferences(order.lines, quote.lines);
  if (quote.status !== 'draft') {
    const restoreWrites = differences
      .filter((item) => item.quotedLine)
      .map((item) => buildRestoreWrite(order.id, item));
    return [...restoreWrites, { type: 'answerQuote', payload }];
  }
  if (order.total !== quote.total || differences.length > 0) {
    throw new AppError('total_changed', `lines of order ${order.id} differ from those of draft ${quote.id}`);
  }
  const expectedLines = quote.lines
    .filter((line) => !line.isShopSupplies)
    .map((line) => pickFields(line, Object.keys(expectedLineSchema.shape)));
  // Uploads follow the outbox, so the server numbers the draft before it has these.
  const queuedPhotos = selectQueuedCustomerPhotos(state, order.id)
    .slice(-MAX_DOCUMENT_PHOTO_COUNT)
    .map((photo) => pickFields(photo, ['id', 'caption']));
  const answerWrite = { type: 'answerQuote', payload: { ...payload, expectedLines, queuedPhotos } };
  return [...buildDraftWrites(order, quote), answerWrite];
}

function assertApprovalTime(times) {
  const timeError = times.approvedAt && findApprovalTimeError(times);
  if (timeError) {
    throw createFieldError('approvedAt', timeError);
  }
}

export function saveDraft(order, draft) {
  return queueWrites(buildDraftWrites(order, draft));
}

export function discardDraft({ orderId, id }) {
  return queueWrite('discardDraft', { orderId, id });
}

/** Resolves to the numbered quote. The draft is stored first, so a repeat after any failure gets the same number. */
export function sendDraft(order, draft) {
  return async (dispatch) => {
    await dispatch(saveDraft(order, draft));
    await dispatch(requireSyncedOrder(order.id));
    await dispatch(requireUploadedPhotos(order.id));
    const request = { method: 'POST', url: `/quotes/${draft.id}/send`, data: { expectedTotal: draft.total } };
    const { quotes } = await dispatch(requestOrder(request));
    return quotes.find((quote) => quote.id === draft.id);
  };
}

/** With `{ requiresApproval: true }` as `stepFields`, the steps fail when a queued approval does. */
export function advanceOrder(orderId, status, stepFields) {
  return (dispatch, getState) =>
    dispatch(queueWrites(buildAdvanceWrites(selectOrder(getState(), orderId), status, stepFields)));
}

/**
 * Queues the acceptance of a sent quote, or of a draft, which the server then numbers. With `startsWork`, the order
 * also moves to in_progress, unless the acceptance fails.
 */
export function acceptQuote(quote, approval, { startsWork = false } = {}) {
  return async (dispatch, getState, { services: { clock } }) => {
    const order = selectOrder(getState(), quote.orderId);
    assertApprovalTime({ order, approvedAt: approval.approvedAt, writtenAt: getServerTimestamp(getState(), clock) });
    const startWrites = startsWork ? buildAdvanceWrites(order, 'in_progress', { requiresApproval: true }) : [];
    await dispatch(queueWrites([...buildAcceptWrites(getState(), quote, approval), ...startWrites]));
  };
}

/** Queues the customer's in-person approval of all of the order's current lines. */
export function approveInPerson(order) {
  return (dispatch, getState, { services: { clock } }) => {
    const company = selectCompany(getState());
    const today = getLocalDate(getServerTimestamp(getState(), clock), company.timeZone);
    const quote = getQuoteOfCurrentLines(order, { company, today, newId: randomUUID() });
    const { name } = selectOrderCustomer(getState(), order);
    return dispatch(acceptQuote(quote, { approvedByName: name, approvalMethod: 'in_person', declinedLineIds: [] }));
  };
}

export function rejectQuote({ orderId, id }) {
  return queueWrite('answerQuote', { orderId, id, status: 'rejected' });
}

export function correctApprovalTime(order, quote, approvedAt) {
  return async (dispatch, getState, { services: { clock } }) => {
    assertApprovalTime({ order, approvedAt, writtenAt: getServerTimestamp(getState(), clock) });
    const ids = { orderId: order.id, id: quote.id };
    await dispatch(queueEdit('updateQuote', { ids, record: quote, data: { approvedAt } }));
  };
}

/** Queues the line writes that undo `differences`, which are items of `listLineDifferences`. */
export function restoreQuotedLines(orderId, differences) {
  return queueWrites(differences.map((item) => buildRestoreWrite(orderId, item)));
}

function queueDismissal(vehicleId, declinedLines, isDismissed) {
  const quoteIds = [...new Set(declinedLines.map((line) => line.quoteId))];
  return queueWrites(
    quoteIds.map((quoteId) => {
      const lines = declinedLines.filter((line) => line.quoteId === quoteId);
      return { type: 'dismissDeclinedLines', payload: { id: vehicleId, quoteId, lines, isDismissed } };
    }),
  );
}

/** Stops offering `declinedLines`, which are items of the vehicle's `declinedLines`. */
export function dismissDeclinedLinesWithUndo(vehicleId, declinedLines) {
  return async (dispatch) => {
    await dispatch(queueDismissal(vehicleId, declinedLines, true));
    showToast('Declined work dismissed.', {
      label: 'Undo',
      onPress: () => dispatch(queueDismissal(vehicleId, declinedLines, false)).catch(showErrorToast),
    });
  };
}
