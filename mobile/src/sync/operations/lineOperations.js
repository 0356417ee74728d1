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
