import { randomUUID } from 'node:crypto';

import {
  applyLineChanges,
  buildNewLine,
  canEditLine,
  exceedsLineLimit,
  getOrderWriteTime,
  getSuppliesLineId,
  LINE_LIMIT_MESSAGE,
  pickEditableFields,
  SUPPLIES_EDIT_MESSAGE,
} from '@hoistbook/domain';

import { requireRecord } from '../utils/assertions.js';
import { ConflictError, ValidationError } from '../utils/errors.js';
import { editRecord, recordFieldEdits, resolveItemDeletion } from './conflicts.js';
import { requireOrder } from './orderAccess.js';
import { assertLinesUnlocked, recalculateOrder, recordEvent } from './orderChanges.js';
import { loadPricing, saveOrderLines } from './orderLines.js';

async function requireEditableLine(context) {
  const { params } = context;
  const order = await requireOrder(context, params.id);
  const line = order.lines.find(({ id }) => id === params.lineId);
  requireRecord(line, 'line', params.lineId);
  assertLinesUnlocked(order);
  return { order, line };
}

async function setSuppliesRemoved(context, order, hasRemovedSupplies) {
  await saveOrderLines(context, { ...order, hasRemovedSupplies }, order.lines);
  return recalculateOrder(context, order.id, { hasRemovedSupplies });
}

export async function listLines(context) {
  const order = await requireOrder(context, context.params.id);
  return { items: order.lines, nextCursor: null };
}

export async function createLine(context) {
  const { params, body, writtenAt } = context;
  const order = await requireOrder(context, params.id);
  assertLinesUnlocked(order);
  await recordEvent(context, order.id, 'line_added', { description: body.description });
  if (body.id === getSuppliesLineId(order.id)) {
    return setSuppliesRemoved(context, order, false);
  }
  if (exceedsLineLimit([...order.lines, body])) {
    throw new ValidationError({ lines: LINE_LIMIT_MESSAGE });
  }
  if (order.lines.some(({ id }) => id === body.id)) {
    throw new ConflictError('duplicate_id', `order ${order.id} already has line ${body.id}`);
  }
  const pricing = await loadPricing(context, order);
  const line = buildNewLine(
    pricing,
    { id: randomUUID(), ...body, orderId: order.id },
    getOrderWriteTime(order, writtenAt),
  );
  await saveOrderLines({ ...context, pricing }, order, [...order.lines, line]);
  if (body.createdAt) {
    // Other phones know a restored line, possibly with other values.
    await recordFieldEdits(context, line.id, pickEditableFields('line', line));
  }
  return recalculateOrder(context, order.id);
}

export async function updateLine(context) {
  const { order, line: storedLine } = await requireEditableLine(context);
  if (!canEditLine(storedLine, context.body)) {
    throw new ValidationError({ unitPrice: SUPPLIES_EDIT_MESSAGE });
  }
  return editRecord(context, { recordType: 'line', record: storedLine, responseId: order.id }, async (changes) => {
    const pricing = await loadPricing(context, order);
    const changedLine = applyLineChanges(pricing, storedLine, changes);
    const lines = order.lines.map((line) => (line === storedLine ? changedLine : line));
    await saveOrderLines({ ...context, pricing }, order, lines);
    await recordEvent(context, order.id, 'line_updated', { description: changedLine.description });
    await recalculateOrder(context, order.id);
  });
}

export async function deleteLine(context) {
  const { order, line } = await requireEditableLine(context);
  if (!line.isShopSupplies) {
    await resolveItemDeletion(context, { recordType: 'line', record: line, baseValues: context.body.baseValues });
  }
  await recordEvent(context, order.id, 'line_removed', { description: line.description });
  if (line.isShopSupplies) {
    return setSuppliesRemoved(context, order, true);
  }
  const remainingLines = order.lines.filter(({ id }) => id !== line.id);
  await saveOrderLines(context, order, remainingLines);
  return recalculateOrder(context, order.id);
}
