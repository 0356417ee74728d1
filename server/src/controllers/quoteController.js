import { randomUUID } from 'node:crypto';

import {
  buildNewRecord,
  buildQuoteSnapshot,
  findLatestQuote,
  formatDocumentNumber,
  getDefaultValidUntil,
  getLocalDate,
  getOrderWriteTime,
  issueDraft,
  pickFields,
} from '@hoistbook/domain';

import * as companyModel from '../models/companyModel.js';
import * as quoteModel from '../models/quoteModel.js';
import { assertAmountUnchanged } from '../utils/assertions.js';
import { ConflictError, ValidationError } from '../utils/errors.js';
import { editRecord } from './conflicts.js';
import { requireOrder, requireOrderChild } from './orderAccess.js';
import { assertLinesUnlocked, recalculateOrder, recordEvent } from './orderChanges.js';
import { loadSnapshotSources } from './snapshotSources.js';
import { addDocumentNames } from './vehicleEffects.js';

/** A queued write is judged by the company's date when the user made it. */
export function getWriteDate({ company, writtenAt }, order) {
  return getLocalDate(getOrderWriteTime(order, writtenAt), company.timeZone);
}

function assertDateNotPast(context, order, validUntil) {
  if (validUntil < getWriteDate(context, order)) {
    throw new ValidationError({ validUntil: 'The validity date has passed. Choose today or later.' });
  }
}

/** Stores the changed quotes of `nextOrder` and its found work flag. Resolves to the recalculated order. */
export async function saveQuotes(context, order, nextOrder) {
  const { db, companyId } = context;
  for (const quote of nextOrder.quotes.filter((nextQuote) => !order.quotes.includes(nextQuote))) {
    await quoteModel.updateQuote(db, { ...quote, companyId });
  }
  await addDocumentNames(context, nextOrder);
  return recalculateOrder(context, order.id, pickFields(nextOrder, ['foundWorkAt', 'foundWorkBy']));
}

export async function createQuote(context) {
  const { db, companyId, company, body, writtenAt } = context;
  const order = await requireOrder(context, body.orderId);
  assertLinesUnlocked(order);
  const validUntil = getDefaultValidUntil(company, getWriteDate(context, order));
  const quote = buildNewRecord('quote', { id: randomUUID(), validUntil, ...body }, getOrderWriteTime(order, writtenAt));
  assertDateNotPast(context, order, quote.validUntil);
  await quoteModel.insertQuote(db, { ...quote, companyId });
  return recalculateOrder(context, order.id);
}

/** Returns `order` in which `draft` is numbered and frozen. The caller stores it with `saveQuotes`. */
export async function numberDraft(context, order, draft) {
  const { db, companyId, company, writtenAt } = context;
  if (order.lines.length === 0) {
    throw new ConflictError('lines_required', `order ${order.id} has no lines`);
  }
  if (findLatestQuote(order)?.updatedAt > writtenAt) {
    throw new ConflictError('quote_replaced', `order ${order.id} has a quote that changed after ${writtenAt}`, {
      record: order,
    });
  }
  assertDateNotPast(context, order, draft.validUntil);

  const snapshot = buildQuoteSnapshot(await loadSnapshotSources(context, order));
  const number = formatDocumentNumber('Q', await companyModel.takeNextNumber(db, { companyId, counter: 'quote' }));
  await quoteModel.renewPosition(db, { companyId, quoteId: draft.id });
  return issueDraft(order, draft.id, { number, snapshot, suppliesRate: company.suppliesRate }, writtenAt);
}

/** A quote that already has a number is left unchanged. */
export async function sendQuote(context) {
  const { params, body } = context;
  const { order, child: quote } = await requireOrderChild(context, 'quotes', params.id);
  if (quote.status !== 'draft') {
    return order.id;
  }
  assertLinesUnlocked(order);
  assertAmountUnchanged(order, 'total', body.expectedTotal);

  const sentOrder = await numberDraft(context, order, quote);
  await recordEvent(context, order.id, 'quote_sent', { number: findLatestQuote(sentOrder).number, total: order.total });
  return saveQuotes(context, order, sentOrder);
}

/** Resolves to `{ order, quote }` for the quote in the path, which must have `expectedStatus`. */
export async function requireQuoteWithStatus(context, expectedStatus) {
  const { order, child: quote } = await requireOrderChild(context, 'quotes', context.params.id);
  if (quote.status !== expectedStatus) {
    const message = `quote ${quote.id} has status ${quote.status}, expected ${expectedStatus}`;
    throw new ConflictError('quote_frozen', message, { record: order });
  }
  return { order, quote };
}

export async function changeValidUntil(context) {
  const { db, companyId } = context;
  const { order, quote } = await requireQuoteWithStatus(context, 'draft');
  return editRecord(context, { recordType: 'quote', record: quote, responseId: order.id }, async (changes) => {
    assertDateNotPast(context, order, changes.validUntil);
    await quoteModel.updateQuote(db, { ...changes, companyId, id: quote.id });
    return recalculateOrder(context, order.id);
  });
}

export async function deleteDraft(context) {
  const { db, companyId } = context;
  const { order, quote } = await requireQuoteWithStatus(context, 'draft');
  await quoteModel.deleteQuote(db, { companyId, quoteId: quote.id });
  return recalculateOrder(context, order.id);
}
