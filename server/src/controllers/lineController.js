import { randomUUID } from 'node:crypto';

import {
  applyLineChanges,
  applyShopSupplies,
  buildNewLine,
  canEditLine,
  exceedsLineLimit,
  getOrderWriteTime,
  getSuppliesLineId,
  LINE_LIMIT_MESSAGE,
  pickEditableFields,
  SUPPLIES_EDIT_MESSAGE,
} from '@hoistbook/domain';

import { sortByCreation } from '../models/orderQuery.js';
import { requireRecord } from '../utils/assertions.js';
import { ConflictError, ValidationError } from '../utils/errors.js';
import { editRecord, recordFieldEdits, resolveItemDeletion } from './conflicts.js';
import { requireOrder, requireStoredOrder } from './orderAccess.js';
import { assertLinesUnlocked, recordEvent, saveOrder } from './orderChanges.js';
import { loadPricing, saveOrderLines } from './orderLines.js';

async function requireOrderWithPricing(context) {
  const orderId = context.params.id;
  const [order, pricing] = await Promise.all([requireStoredOrder(context, orderId), loadPricing(context, orderId)]);
  return { order, pricing };
}

async function requireEditableLine(context) {
  const { lineId } = context.params;
  const { order, pricing } = await requireOrderWithPricing(context);
  const line = order.lines.find(({ id }) => id === lineId);
  requireRecord(line, 'line', lineId);
  assertLinesUnlocked(order);
  return { order, pricing, line };
}

/** Stores `nextLines` and the order's own `changes`, with an event for `line`. Resolves to the stored order. */
async function saveLineChange(context, { order, pricing, eventType, line, nextLines = order.lines, changes }) {
  const { userId: actorId, writtenAt } = context;
  const eventPayload = { description: line.description };
  const event = { orderId: order.id, eventType, actorId, eventPayload, createdAt: getOrderWriteTime(order, writtenAt) };
  const { lines } = applyShopSupplies(pricing, { ...order, ...changes, lines: nextLines }, writtenAt);
  const [storedLines, , storedOrder] = await Promise.all([
    saveOrderLines(context, order, lines),
    recordEvent(context, order.id, eventType, eventPayload),
    saveOrder(context, { ...order, lines, events: sortByCreation([...order.events, event]) }, changes),
  ]);
  return { ...storedOrder, lines: storedLines };
}

export async function listLines(context) {
  const order = await requireOrder(context, context.params.id);
  return { items: order.lines, nextCursor: null };
}

export async function createLine(context) {
  const { body, writtenAt } = context;
  const { order, pricing } = await requireOrderWithPricing(context);
  assertLinesUnlocked(order);
  const eventType = 'line_added';
  if (body.id === getSuppliesLineId(order.id)) {
    return saveLineChange(context, { order, pricing, eventType, line: body, changes: { hasRemovedSupplies: false } });
  }
  if (exceedsLineLimit([...order.lines, body])) {
    throw new ValidationError({ lines: LINE_LIMIT_MESSAGE });
  }
  if (order.lines.some(({ id }) => id === body.id)) {
    throw new ConflictError('duplicate_id', `order ${order.id} already has line ${body.id}`);
  }
  const line = buildNewLine(
    pricing,
    { id: randomUUID(), ...body, orderId: order.id },
    getOrderWriteTime(order, writtenAt),
  );
  if (body.createdAt) {
    // Other phones know a restored line, possibly with other values.
    await recordFieldEdits(context, line.id, pickEditableFields('line', line));
  }
  return saveLineChange(context, { order, pricing, eventType, line, nextLines: [...order.lines, line] });
}

export async function updateLine(context) {
  const { order, pricing, line: storedLine } = await requireEditableLine(context);
  if (!canEditLine(storedLine, context.body)) {
    throw new ValidationError({ unitPrice: SUPPLIES_EDIT_MESSAGE });
  }
  return editRecord(context, { recordType: 'line', record: storedLine, responseId: order.id }, async (changes) => {
    const changedLine = applyLineChanges(pricing, storedLine, changes);
    const nextLines = order.lines.map((line) => (line === storedLine ? changedLine : line));
    return saveLineChange(context, { order, pricing, eventType: 'line_updated', line: changedLine, nextLines });
  });
}

export async function deleteLine(context) {
  const { order, pricing, line } = await requireEditableLine(context);
  const eventType = 'line_removed';
  if (line.isShopSupplies) {
    return saveLineChange(context, { order, pricing, eventType, line, changes: { hasRemovedSupplies: true } });
  }
  await resolveItemDeletion(context, { recordType: 'line', record: line, baseValues: context.body.baseValues });
  const nextLines = order.lines.filter(({ id }) => id !== line.id);
  return saveLineChange(context, { order, pricing, eventType, line, nextLines });
}
