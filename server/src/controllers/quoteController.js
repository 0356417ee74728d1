import { randomUUID } from 'node:crypto';

import {
  addDaysToLocalDate,
  buildQuoteSnapshot,
  formatDocumentNumber,
  getLocalDate,
  getQuoteStatus,
} from '@hoistbook/domain';

import * as companyModel from '../models/companyModel.js';
import * as lineModel from '../models/lineModel.js';
import * as quoteModel from '../models/quoteModel.js';
import { assertAmountUnchanged, assertWriteIsNewest } from '../utils/assertions.js';
import { ConflictError } from '../utils/errors.js';
import { requireOrder, requireOrderChild } from './orderAccess.js';
import { assertLinesUnlocked, recordEvent, restampOrder } from './orderChanges.js';
import { loadSnapshotSources } from './snapshotSources.js';

export async function createQuote(context) {
  const { db, companyId, company, body, writtenAt } = context;
  const order = await requireOrder(context, body.orderId);
  assertLinesUnlocked(order);
  const validUntil = addDaysToLocalDate(getLocalDate(writtenAt, company.timeZone), company.quoteValidityDays);
  await quoteModel.insertDraft(db, { companyId, quote: { id: randomUUID(), validUntil, ...body }, writtenAt });
  return restampOrder(context, order.id);
}

/** Numbers and freezes a draft. A quote that already has a number is left unchanged. */
export async function sendQuote(context) {
  const { db, companyId, params, body, writtenAt } = context;
  const { order, child: quote } = await requireOrderChild(context, 'quotes', params.id);
  if (quote.status !== 'draft') {
    return order.id;
  }
  assertLinesUnlocked(order);
  assertAmountUnchanged(order, 'total', body.expectedTotal);
  if (order.lines.length === 0) {
    throw new ConflictError('lines_required', `order ${order.id} has no lines`);
  }

  const { lines, total } = order;
  const snapshot = buildQuoteSnapshot(await loadSnapshotSources(context, order));
  const number = formatDocumentNumber('Q', await companyModel.takeNextNumber(db, { companyId, counter: 'quote' }));
  await quoteModel.markQuoteSent(db, {
    companyId,
    quoteId: quote.id,
    number,
    lines,
    total,
    snapshot,
    sentAt: writtenAt,
  });
  await recordEvent(context, order.id, 'quote_sent', { number, total });
  return restampOrder(context, order.id);
}

export async function answerQuote(context) {
  const { db, companyId, params, body, writtenAt } = context;
  const { order, child: quote } = await requireOrderChild(context, 'quotes', params.id);
  assertLinesUnlocked(order);
  assertWriteIsNewest(writtenAt, quote, order);
  if (getQuoteStatus(quote, getLocalDate(writtenAt, context.company.timeZone)) !== 'sent') {
    throw new ConflictError('invalid_transition', `quote ${quote.id} has status ${quote.status}, expected sent`);
  }

  const isAccepted = body.status === 'accepted';
  const answer = isAccepted ? { ...body, approvedAt: writtenAt } : { status: 'rejected' };
  await quoteModel.saveAnswer(db, { companyId, quoteId: quote.id, answer, writtenAt });
  if (isAccepted) {
    await lineModel.deleteLines(db, { companyId, orderId: order.id, lineIds: body.declinedLineIds });
  }
  await recordEvent(context, order.id, `quote_${body.status}`, { number: quote.number });
  return restampOrder(context, order.id);
}
