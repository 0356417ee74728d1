import { randomUUID } from 'node:crypto';

import {
  applyAnswer,
  buildNewRecord,
  buildQuoteSnapshot,
  calculateApprovedTotal,
  diffLines,
  findAnswerBlocker,
  findDeclineError,
  findLatestQuote,
  formatDocumentNumber,
  getDefaultValidUntil,
  getLocalDate,
  hasSameAnswer,
  issueDraft,
  listQuoteFollowUps,
} from '@hoistbook/domain';

import * as companyModel from '../models/companyModel.js';
import * as lineModel from '../models/lineModel.js';
import * as quoteModel from '../models/quoteModel.js';
import * as reminderModel from '../models/reminderModel.js';
import { assertAmountUnchanged } from '../utils/assertions.js';
import { ConflictError, ValidationError } from '../utils/errors.js';
import { editRecord } from './conflicts.js';
import { requireOrder, requireOrderChild } from './orderAccess.js';
import { assertLinesUnlocked, recalculateOrder, recordEvent } from './orderChanges.js';
import { loadSnapshotSources } from './snapshotSources.js';
import { updateVehicleHistory } from './vehicleEffects.js';

/** A queued write is judged by the company's date when the user made it. */
function getWriteDate({ company, writtenAt }) {
  return getLocalDate(writtenAt, company.timeZone);
}

function assertDateNotPast(context, validUntil) {
  if (validUntil < getWriteDate(context)) {
    throw new ValidationError({ validUntil: 'The validity date has passed. Choose today or later.' });
  }
}

/** Stores the quotes of `nextOrder` that differ from those of `order`. */
async function saveQuotes({ db, companyId }, order, nextOrder) {
  for (const quote of nextOrder.quotes.filter((nextQuote) => !order.quotes.includes(nextQuote))) {
    await quoteModel.updateQuote(db, { ...quote, companyId });
  }
}

export async function createQuote(context) {
  const { db, companyId, company, body, writtenAt } = context;
  const order = await requireOrder(context, body.orderId);
  assertLinesUnlocked(order);
  const validUntil = getDefaultValidUntil(company, getWriteDate(context));
  const quote = buildNewRecord('quote', { id: randomUUID(), validUntil, ...body }, writtenAt);
  assertDateNotPast(context, quote.validUntil);
  await quoteModel.insertQuote(db, { ...quote, companyId });
  return recalculateOrder(context, order.id);
}

/** Returns `order` in which `draft` is numbered and frozen. The caller stores its quotes. */
async function numberDraft(context, order, draft) {
  const { db, companyId, writtenAt } = context;
  if (order.lines.length === 0) {
    throw new ConflictError('lines_required', `order ${order.id} has no lines`);
  }
  if (findLatestQuote(order)?.updatedAt > writtenAt) {
    throw new ConflictError('quote_replaced', `order ${order.id} has a quote that changed after ${writtenAt}`, {
      record: order,
    });
  }
  assertDateNotPast(context, draft.validUntil);

  const snapshot = buildQuoteSnapshot(await loadSnapshotSources(context, order));
  const number = formatDocumentNumber('Q', await companyModel.takeNextNumber(db, { companyId, counter: 'quote' }));
  await quoteModel.renewPosition(db, { companyId, quoteId: draft.id });
  return issueDraft(order, draft.id, { number, snapshot, sentAt: writtenAt });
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
  await saveQuotes(context, order, sentOrder);
  await recordEvent(context, order.id, 'quote_sent', { number: findLatestQuote(sentOrder).number, total: order.total });
  return recalculateOrder(context, order.id);
}

function assertAnswerIsAllowed(context, order, quote) {
  const { status, expectedTotal } = context.body;
  assertLinesUnlocked(order);
  const blocker = findAnswerBlocker({ quote, status, today: getWriteDate(context) });
  if (blocker) {
    const message = `quote ${quote.id} has status ${quote.status} and cannot be ${status}`;
    throw new ConflictError(blocker, message, { record: order });
  }
  if (status === 'accepted') {
    assertAmountUnchanged(quote, 'total', expectedTotal, order);
  }
}

function recordAnswerEvent(context, quote) {
  const { orderId, number, approvedByName, approvalMethod, declinedLineIds } = quote;
  if (quote.status === 'rejected') {
    return recordEvent(context, orderId, 'quote_rejected', { number });
  }
  return recordEvent(context, orderId, 'quote_accepted', {
    number,
    approvedByName,
    approvalMethod,
    approvedTotal: calculateApprovedTotal(quote),
    declinedLineCount: declinedLineIds.length,
  });
}

async function completeFollowUps({ db, companyId, syncVersion }, orderId) {
  for (const reminder of listQuoteFollowUps(await reminderModel.listLinkedReminders(db, { companyId, orderId }))) {
    await reminderModel.updateReminder(db, { ...reminder, done: true, syncVersion });
  }
}

/** An answer is final. Repeating it leaves the first record of who approved, how and when. Accepting a draft numbers it. */
export async function answerQuote(context) {
  const { db, companyId, params, body, writtenAt } = context;
  const { order, child: quote } = await requireOrderChild(context, 'quotes', params.id);
  if (hasSameAnswer(quote, body)) {
    return order.id;
  }
  assertAnswerIsAllowed(context, order, quote);
  const sentOrder = quote.status === 'draft' ? await numberDraft(context, order, quote) : order;
  const declineError = findDeclineError({ order, quote, declinedLineIds: body.declinedLineIds });
  if (declineError) {
    throw new ValidationError({ declinedLineIds: declineError });
  }

  const answeredOrder = applyAnswer(sentOrder, quote.id, body, writtenAt);
  const { removedLines } = diffLines(order.lines, answeredOrder.lines);
  await saveQuotes(context, order, answeredOrder);
  await lineModel.deleteLines(db, { companyId, orderId: order.id, lineIds: removedLines.map((line) => line.id) });
  await recordAnswerEvent(
    context,
    answeredOrder.quotes.find(({ id }) => id === quote.id),
  );
  await completeFollowUps(context, order.id);
  await updateVehicleHistory(context, order.vehicleId);
  return recalculateOrder(context, order.id);
}

async function changeValidUntil(context) {
  const { db, companyId, params } = context;
  const { order, child: quote } = await requireOrderChild(context, 'quotes', params.id);
  if (quote.status !== 'draft') {
    throw new ConflictError('quote_frozen', `quote ${quote.id} has status ${quote.status}, expected draft`, {
      record: order,
    });
  }
  return editRecord(context, { recordType: 'quote', record: quote, responseId: order.id }, async (changes) => {
    assertDateNotPast(context, changes.validUntil);
    await quoteModel.updateQuote(db, { ...changes, companyId, id: quote.id });
    await recalculateOrder(context, order.id);
  });
}

export function updateQuote(context) {
  return context.body.status ? answerQuote(context) : changeValidUntil(context);
}
