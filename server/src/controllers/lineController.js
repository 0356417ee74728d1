import { randomUUID } from 'node:crypto';

import {
  getDefaultTaxRate,
  getUndiscountedPrice,
  INPUT_LIMITS,
  isFlatPriced,
  LINE_LIMIT_MESSAGE,
} from '@hoistbook/domain';

import * as lineModel from '../models/lineModel.js';
import * as lineSuggestionModel from '../models/lineSuggestionModel.js';
import { assertWriteIsNewest, requireRecord } from '../utils/assertions.js';
import { ValidationError } from '../utils/errors.js';
import { requireOrder } from './orderAccess.js';
import { assertLinesUnlocked, recordEvent, recalculateOrder } from './orderChanges.js';

async function requireEditableLine(context) {
  const { params, writtenAt } = context;
  const order = await requireOrder(context, params.id);
  const line = order.lines.find(({ id }) => id === params.lineId);
  requireRecord(line, 'line', params.lineId);
  assertLinesUnlocked(order);
  assertWriteIsNewest(writtenAt, line, order);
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
  const line = {
    id: randomUUID(),
    taxRate: getDefaultTaxRate(company, body.kind),
    ...body,
    orderId: order.id,
    hasFlatPrice: isFlatPriced(company, body),
  };
  await lineModel.insertLine(db, { companyId, line, writtenAt });
  await lineSuggestionModel.recordLineUse(db, { companyId, line, syncVersion });
  await recordEvent(context, order.id, 'line_added', { description: line.description });
  return recalculateOrder(context, order.id);
}

export async function updateLine(context) {
  const { db, companyId, body, writtenAt, syncVersion } = context;
  const storedLine = await requireEditableLine(context);
  const line = { ...storedLine, ...body };
  if (line.kind !== storedLine.kind || getUndiscountedPrice(line) !== getUndiscountedPrice(storedLine)) {
    line.hasFlatPrice = isFlatPriced(context.company, line);
  }
  await lineModel.updateLine(db, { companyId, line, writtenAt });
  await lineSuggestionModel.revertLineUse(db, { companyId, line: storedLine, syncVersion });
  await lineSuggestionModel.recordLineUse(db, { companyId, line, syncVersion });
  await recordEvent(context, line.orderId, 'line_updated', { description: line.description });
  return recalculateOrder(context, line.orderId);
}

export async function deleteLine(context) {
  const { db, companyId, syncVersion } = context;
  const line = await requireEditableLine(context);
  await lineModel.deleteLines(db, { companyId, orderId: line.orderId, lineIds: [line.id] });
  await lineSuggestionModel.revertLineUse(db, { companyId, line, syncVersion });
  await recordEvent(context, line.orderId, 'line_removed', { description: line.description });
  return recalculateOrder(context, line.orderId);
}
