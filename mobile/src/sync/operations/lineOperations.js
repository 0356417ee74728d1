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

/** Returns the write that adds a copy of `line` to an order. */
export function buildCreateLineWrite(orderId, { kind, description, qty, unitPrice, listUnitPrice, taxRate }) {
  return {
    type: 'createLine',
    payload: { orderId, id: randomUUID(), kind, description, qty, unitPrice, listUnitPrice, taxRate },
  };
}
