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

/** Returns the write that adds a line. A restored line keeps its `id`, by which quotes refer to it. */
export function buildCreateLineWrite(orderId, line) {
  const { id = randomUUID(), kind, description, qty, unitPrice, listUnitPrice, taxRate } = line;
  return {
    type: 'createLine',
    payload: { orderId, id, kind, description, qty, unitPrice, listUnitPrice, taxRate },
  };
}
