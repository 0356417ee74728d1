import { randomUUID } from 'expo-crypto';

import { defineOrderChildOperations } from './orderChildOperations';

const operations = defineOrderChildOperations({
  arrayName: 'lines',
  getUrl: (orderId) => `/orders/${orderId}/lines`,
  getDefaults: () => ({ listUnitPrice: null }),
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
  const { id, createdAt, kind, description, qty, unitPrice, listUnitPrice, taxRate } = line;
  const identity = id ? { id, createdAt } : { id: randomUUID() };
  return {
    type: 'createLine',
    payload: { orderId, ...identity, kind, description, qty, unitPrice, listUnitPrice, taxRate },
  };
}
