import {
  applyAnswer,
  applyShopSupplies,
  calculateApprovedTotal,
  changeDismissedLines,
  findAnswerBlocker,
  findApprovalTimeError,
  findDeclineError,
  findLatestQuote,
  getOrderWriteTime,
  hasSameAnswer,
  listLineDifferences,
  listQuoteFollowUps,
  matchQuotedLines,
  pickFields,
} from '@hoistbook/domain';

import * as quoteModel from '../models/quoteModel.js';
import * as reminderModel from '../models/reminderModel.js';
import { assertAmountUnchanged } from '../utils/assertions.js';
import { ConflictError, ValidationError } from '../utils/errors.js';
import { editRecord, keepReplacedValues } from './conflicts.js';
import { requireOrderChild } from './orderAccess.js';
import { assertLinesUnlocked, recalculateOrder, recordEvent } from './orderChanges.js';
import { loadPricing, saveOrderLines } from './orderLines.js';
import { changeValidUntil, getWriteDate, numberDraft, requireQuoteWithStatus, saveQuotes } from './quoteController.js';
import { requireVehicle } from './vehicleController.js';
import { updateVehicleHistory } from './vehicleEffects.js';

function assertApprovalTime({ body: { approvedAt }, writtenAt }, order) {
  const timeError = approvedAt && findApprovalTimeError({ order, approvedAt, writtenAt });
  if (timeError) {
    throw new ValidationError({ approvedAt: timeError });
  }
}

/** A draft has the order's live lines, which can have changed since the customer saw them. */
function assertQuoteUnchanged({ body: { expectedTotal, expectedLines } }, order, quote) {
  assertAmountUnchanged(quote, 'total', expectedTotal, order);
  if (expectedLines && listLineDifferences(quote.lines, expectedLines).length > 0) {
    throw new ConflictError('total_changed', `lines of quote ${quote.id} differ from expectedLines`, { record: order });
  }
}

function assertAnswerIsAllowed(context, order, quote) {
  const { status } = context.body;
  assertLinesUnlocked(order);
  const blocker = findAnswerBlocker({ quote, status, today: getWriteDate(context, order) });
  if (blocker) {
    const message = `quote ${quote.id} has status ${quote.status} and cannot be ${status}`;
    throw new ConflictError(blocker, message, { record: order });
  }
  if (status === 'accepted') {
    assertQuoteUnchanged(context, order, quote);
    assertApprovalTime(context, order);
  }
}

function recordAnswerEvent(context, order) {
  const quote = findLatestQuote(order);
  if (quote.status === 'rejected') {
    return recordEvent(context, order.id, 'quote_rejected', { number: quote.number });
  }
  return recordEvent(context, order.id, 'quote_accepted', {
    ...pickFields(quote, ['number', 'approvedByName', 'approvalMethod']),
    approvedTotal: calculateApprovedTotal(order, quote),
    declinedLineCount: quote.declinedLineIds.length,
  });
}

async function completeFollowUps({ db, companyId, syncVersion }, orderId) {
  for (const reminder of listQuoteFollowUps(await reminderModel.listLinkedReminders(db, { companyId, orderId }))) {
    await reminderModel.updateReminder(db, { ...reminder, done: true, syncVersion });
  }
}

/** Declining removes or reverts a line, with any cost, part number or job that it got after its quote was sent. */
async function keepDeclinedEdits(context, order, answeredOrder) {
  const quote = findLatestQuote(answeredOrder);
  const versions = matchQuotedLines(order.lines, quote.lines);
  for (const line of order.lines) {
    await keepReplacedValues(context, {
      recordType: 'line',
      record: line,
      nextRecord: answeredOrder.lines.find(({ id }) => id === line.id),
      baseValues: versions.get(line.id),
      seenAt: quote.sentAt,
    });
  }
}

/** An answer is final. Repeating it leaves the first record of who approved, how and when. Accepting a draft numbers it. */
export async function answerQuote(context) {
  const { params, body, writtenAt } = context;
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
  if (body.declinedLineIds.length > 0) {
    await keepDeclinedEdits(context, order, answeredOrder);
    const pricing = await loadPricing(context, order.id);
    const { lines } = applyShopSupplies(pricing, { ...order, lines: answeredOrder.lines }, writtenAt);
    await saveOrderLines(context, order, lines);
  }
  await recordAnswerEvent(context, answeredOrder);
  const storedOrder = await saveQuotes(context, order, answeredOrder);
  await completeFollowUps(context, order.id);
  await updateVehicleHistory(context, order.vehicleId);
  return storedOrder;
}

/** The quote's `updatedAt` stays the time at which the answer was recorded. The timeline keeps the earlier value. */
async function correctApprovalTime(context) {
  const { db, companyId } = context;
  const { order, quote } = await requireQuoteWithStatus(context, 'accepted');
  assertLinesUnlocked(order);
  assertApprovalTime(context, order);
  return editRecord(context, { recordType: 'quote', record: quote, responseId: order.id }, async (changes) => {
    const approvedAt = getOrderWriteTime(order, changes.approvedAt);
    await quoteModel.updateQuote(db, { companyId, id: quote.id, approvedAt });
    const eventPayload = { number: quote.number, approvedAt, previousApprovedAt: quote.approvedAt };
    await recordEvent(context, order.id, 'approval_time_corrected', eventPayload);
    return recalculateOrder(context, order.id);
  });
}

export function updateQuote(context) {
  if (context.body.status) {
    return answerQuote(context);
  }
  return context.body.approvedAt ? correctApprovalTime(context) : changeValidUntil(context);
}

/** Stops or resumes offering declined lines of one of the vehicle's quotes. Returns the vehicle's id. */
export async function dismissDeclinedLines(context) {
  const { db, companyId, params, body } = context;
  const vehicle = await requireVehicle(context, params.id);
  const { order, child: quote } = await requireOrderChild(context, 'quotes', body.quoteId);
  if (order.vehicleId !== vehicle.id) {
    throw new ValidationError({ quoteId: 'This quote is for another vehicle.' });
  }
  const { dismissedLineIds } = changeDismissedLines(quote, body);
  await quoteModel.updateQuote(db, { companyId, id: quote.id, dismissedLineIds });
  await recalculateOrder(context, order.id);
  await updateVehicleHistory(context, vehicle.id);
  return vehicle.id;
}
