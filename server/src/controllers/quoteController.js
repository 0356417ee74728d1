import { randomUUID } from 'node:crypto';

import {
  buildQuoteSnapshot,
  calculateApprovedTotal,
  findAnswerBlocker,
  findLatestQuote,
  formatDocumentNumber,
  getDefaultValidUntil,
  getLocalDate,
  hasSameAnswer,
} from '@hoistbook/domain';

import * as companyModel from '../models/companyModel.js';
import * as lineModel from '../models/lineModel.js';
import * as quoteModel from '../models/quoteModel.js';
import * as reminderModel from '../models/reminderModel.js';
import { assertAmountUnchanged, assertWriteIsNewest } from '../utils/assertions.js';
import { ConflictError, ValidationError } from '../utils/errors.js';
import { refreshDeclinedLines } from './declinedLines.js';
import { requireOrder, requireOrderChild } from './orderAccess.js';
import { assertLinesUnlocked, recordEvent, recalculateOrder } from './orderChanges.js';
import { loadSnapshotSources } from './snapshotSources.js';

/** A queued write is judged by the company's date when the user made it. */
function getWriteDate({ company, writtenAt }) {
  return getLocalDate(writtenAt, company.timeZone);
}

function assertDateNotPast(context, validUntil) {
  if (validUntil < getWriteDate(context)) {
    throw new ValidationError({ validUntil: 'The validity date has passed. Choose today or later.' });
  }
}

function assertLinesCanBeDeclined(quote, declinedLineIds) {
  if (!declinedLineIds.every((lineId) => quote.lines.some((line) => line.id === lineId))) {
    throw new ValidationError({ declinedLineIds: 'A declined line isn’t on this quote.' });
  }
  if (declinedLineIds.length === quote.lines.length) {
    throw new ValidationError({ declinedLineIds: 'Keep at least one line, or mark the quote rejected.' });
  }
}

export async function createQuote(context) {
  const { db, companyId, company, body, writtenAt } = context;
  const order = await requireOrder(context, body.orderId);
  assertLinesUnlocked(order);
  const quote = { id: randomUUID(), validUntil: getDefaultValidUntil(company, getWriteDate(context)), ...body };
  assertDateNotPast(context, quote.validUntil);
  await quoteModel.insertDraft(db, { companyId, quote, writtenAt });
  return recalculateOrder(context, order.id);
}

/** Numbers and freezes `draft`, which replaces the order's unanswered quote. Returns the number. */
async function issueDraft(context, order, draft) {
  const { db, companyId, writtenAt } = context;
  const { lines, total } = order;
  if (lines.length === 0) {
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
  await quoteModel.replaceUnansweredQuotes(db, { companyId, orderId: order.id, writtenAt });
  await quoteModel.markQuoteSent(db, {
    companyId,
    quoteId: draft.id,
    number,
    lines,
    total,
    snapshot,
    sentAt: writtenAt,
  });
  return number;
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

  const number = await issueDraft(context, order, quote);
  await recordEvent(context, order.id, 'quote_sent', { number, total: order.total });
  return recalculateOrder(context, order.id);
}

/** Accepting a draft also numbers it. */
async function acceptQuote(context, order, quote) {
  const { db, companyId, body, writtenAt } = context;
  const { approvedByName, approvalMethod, declinedLineIds } = body;
  assertAmountUnchanged(quote, 'total', body.expectedTotal, order);
  const number = quote.number ?? (await issueDraft(context, order, quote));
  assertLinesCanBeDeclined(quote, declinedLineIds);

  const answer = { ...body, approvedAt: writtenAt };
  await quoteModel.saveAnswer(db, { companyId, quoteId: quote.id, answer, writtenAt });
  await lineModel.deleteLines(db, { companyId, orderId: order.id, lineIds: declinedLineIds });
  await recordEvent(context, order.id, 'quote_accepted', {
    number,
    approvedByName,
    approvalMethod,
    approvedTotal: calculateApprovedTotal({ lines: quote.lines, declinedLineIds }),
    declinedLineCount: declinedLineIds.length,
  });
}

async function rejectQuote(context, order, quote) {
  const { db, companyId, writtenAt } = context;
  await quoteModel.saveAnswer(db, { companyId, quoteId: quote.id, answer: { status: 'rejected' }, writtenAt });
  await recordEvent(context, order.id, 'quote_rejected', { number: quote.number });
}

/** An answer is final. Repeating it leaves the first record of who approved, how and when. */
export async function answerQuote(context) {
  const { db, companyId, params, body, syncVersion } = context;
  const { order, child: quote } = await requireOrderChild(context, 'quotes', params.id);
  if (hasSameAnswer(quote, body)) {
    return order.id;
  }
  assertLinesUnlocked(order);
  const blocker = findAnswerBlocker({ quote, status: body.status, today: getWriteDate(context) });
  if (blocker) {
    const message = `quote ${quote.id} has status ${quote.status} and cannot be ${body.status}`;
    throw new ConflictError(blocker, message, { record: order });
  }

  if (body.status === 'accepted') {
    await acceptQuote(context, order, quote);
  } else {
    await rejectQuote(context, order, quote);
  }
  await reminderModel.completeQuoteFollowUps(db, { companyId, orderId: order.id, syncVersion });
  await refreshDeclinedLines(context, order.vehicleId);
  return recalculateOrder(context, order.id);
}

async function changeValidUntil(context) {
  const { db, companyId, params, body, writtenAt } = context;
  const { order, child: quote } = await requireOrderChild(context, 'quotes', params.id);
  if (quote.status !== 'draft') {
    throw new ConflictError('quote_frozen', `quote ${quote.id} has status ${quote.status}, expected draft`, {
      record: order,
    });
  }
  assertWriteIsNewest(writtenAt, quote, order);
  assertDateNotPast(context, body.validUntil);
  await quoteModel.updateValidUntil(db, { companyId, quoteId: quote.id, validUntil: body.validUntil, writtenAt });
  return recalculateOrder(context, order.id);
}

export function updateQuote(context) {
  return context.body.status ? answerQuote(context) : changeValidUntil(context);
}
