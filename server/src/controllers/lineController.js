import { randomUUID } from 'node:crypto';

import {
  applyLineChanges,
  buildNewLine,
  INPUT_LIMITS,
  LINE_LIMIT_MESSAGE,
  pickEditableFields,
} from '@hoistbook/domain';

import * as lineModel from '../models/lineModel.js';
import * as lineSuggestionModel from '../models/lineSuggestionModel.js';
import { requireRecord } from '../utils/assertions.js';
import { ValidationError } from '../utils/errors.js';
import { editRecord, recordFieldEdits, resolveItemDeletion } from './conflicts.js';
import { requireOrder } from './orderAccess.js';
import { assertLinesUnlocked, recalculateOrder, recordEvent } from './orderChanges.js';

async function requireEditableLine(context) {
  const { params } = context;
  const order = await requireOrder(context, params.id);
  const line = order.lines.find(({ id }) => id === params.lineId);
  requireRecord(line, 'line', params.lineId);
  assertLinesUnlocked(order);
  return line;
}

export async function listLines(context) {
  const order = await requireOrder(context, context.params.id);
  return { items: order.lines, nextCursor: null };
}

export async function createLine(context) {
  const { db, companyId, company, params, body, writtenAt, syncVersion } = context;
  const order = await requireOrder(context, params.id);
  assertLinesUnlocked(order);
  if (order.lines.length >= INPUT_LIMITS.linesPerOrder) {
    throw new ValidationError({ lines: LINE_LIMIT_MESSAGE });
  }
  const line = buildNewLine(company, { id: randomUUID(), ...body, orderId: order.id }, writtenAt);
  await lineModel.insertLine(db, { ...line, companyId });
  if (body.createdAt) {
    // Other phones know a restored line, possibly with other values.
    await recordFieldEdits(context, line.id, pickEditableFields('line', line));
  }
  await lineSuggestionModel.recordLineUse(db, { companyId, line, syncVersion });
  await recordEvent(context, order.id, 'line_added', { description: line.description });
  return recalculateOrder(context, order.id);
}

export async function updateLine(context) {
  const { db, companyId, company, syncVersion } = context;
  const storedLine = await requireEditableLine(context);
  const { orderId } = storedLine;
  return editRecord(context, { recordType: 'line', record: storedLine, responseId: orderId }, async (changes) => {
    const line = applyLineChanges(company, storedLine, changes);
    await lineModel.updateLine(db, { ...line, companyId });
    await lineSuggestionModel.revertLineUse(db, { companyId, line: storedLine, syncVersion });
    await lineSuggestionModel.recordLineUse(db, { companyId, line, syncVersion });
    await recordEvent(context, orderId, 'line_updated', { description: line.description });
    await recalculateOrder(context, orderId);
  });
}

export async function deleteLine(context) {
  const { db, companyId, body, syncVersion } = context;
  const line = await requireEditableLine(context);
  await resolveItemDeletion(context, { recordType: 'line', record: line, baseValues: body.baseValues });
  await lineModel.deleteLines(db, { companyId, orderId: line.orderId, lineIds: [line.id] });
  await lineSuggestionModel.revertLineUse(db, { companyId, line, syncVersion });
  await recordEvent(context, line.orderId, 'line_removed', { description: line.description });
  return recalculateOrder(context, line.orderId);
}
