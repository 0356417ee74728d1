import { applyLineChanges, buildNewLine, pickEditableFields } from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';

import { defineOrderChildOperations } from './orderChildOperations';

const operations = defineOrderChildOperations({
  recordType: 'line',
  arrayName: 'lines',
  getUrl: (orderId) => `/orders/${orderId}/lines`,
  buildItem: (payload, { company, updatedAt }) => buildNewLine(company, payload, updatedAt),
  applyChanges: (line, changes, { company }) => applyLineChanges(company, line, changes),
});

export const lineOperations = {
  createLine: operations.create,
  updateLine: operations.update,
  deleteLine: operations.delete,
};

/**
 * Returns the write that adds a line. A `line` with an `id` is a restored one: it keeps that `id`, by which quotes refer
 * to it, and the `createdAt` by which it is sorted.
 */
export function buildCreateLineWrite(orderId, line) {
  const identity = line.id ? { id: line.id, createdAt: line.createdAt } : { id: randomUUID() };
  return { type: 'createLine', payload: { orderId, ...identity, ...pickEditableFields('line', line) } };
}
