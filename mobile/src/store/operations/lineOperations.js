import {
  applyLineChanges,
  applyShopSupplies,
  buildNewLine,
  getOrderWriteTime,
  getSuppliesLineId,
  omitFields,
  pickEditableFields,
} from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';

import {
  addOrderItem,
  changeOrderItem,
  defineOrderChildOperations,
  defineOrderOperation,
} from './orderChildOperations';

const operations = defineOrderChildOperations({
  recordType: 'line',
  arrayName: 'lines',
  getUrl: (orderId) => `/orders/${orderId}/lines`,
});

function getPricing(editor, order, { company }) {
  return { company, customer: editor.getRecord('customers', order.customerId) };
}

/** Returns `order` with the shop supplies that follow from its lines. */
export function applyPendingSupplies(editor, order, write) {
  return applyShopSupplies(getPricing(editor, order, write), order, write.updatedAt);
}

/** `changeLines(order, payload, { pricing, updatedAt })` returns the order before its shop supplies are updated. */
function defineLineOperation(operation, changeLines) {
  return defineOrderOperation({
    ...omitFields(operation, ['applyWrite']),
    changeOrder(order, payload, write, editor) {
      const pricing = getPricing(editor, order, write);
      return applyPendingSupplies(editor, changeLines(order, payload, { ...write, pricing }), write);
    },
  });
}

function createLine(order, payload, { pricing, updatedAt }) {
  return payload.id === getSuppliesLineId(order.id)
    ? { ...order, hasRemovedSupplies: false }
    : addOrderItem(order, 'lines', buildNewLine(pricing, payload, getOrderWriteTime(order, updatedAt)));
}

function updateLine(order, payload, { pricing, updatedAt }) {
  const changes = { ...pickEditableFields('line', payload), updatedAt };
  return changeOrderItem(order, 'lines', payload.id, (line) => applyLineChanges(pricing, line, changes));
}

function deleteLine(order, { id }) {
  return id === getSuppliesLineId(order.id)
    ? { ...order, hasRemovedSupplies: true }
    : { ...order, lines: order.lines.filter((line) => line.id !== id) };
}

export const lineOperations = {
  createLine: defineLineOperation(operations.create, createLine),
  updateLine: defineLineOperation(operations.update, updateLine),
  deleteLine: defineLineOperation(operations.delete, deleteLine),
};

/**
 * Returns the write that adds a line. A `line` with an `id` is a restored one: it keeps that `id`, by which quotes refer
 * to it, and the `createdAt` by which it is sorted.
 */
export function buildCreateLineWrite(orderId, line) {
  const identity = line.id ? { id: line.id, createdAt: line.createdAt } : { id: randomUUID() };
  return { type: 'createLine', payload: { orderId, ...identity, ...pickEditableFields('line', line) } };
}
