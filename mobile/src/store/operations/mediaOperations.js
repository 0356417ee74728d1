import { defineOrderChildOperations } from './orderChildOperations';

const operations = defineOrderChildOperations({ recordType: 'media', arrayName: 'media', getUrl: () => '/media' });

// Media is added through the upload queue, so that a large file never delays the outbox.
export const mediaOperations = {
  updateMedia: operations.update,
  deleteMedia: {
    ...operations.delete,
    // The server can know a queued photo only from a quote of its order.
    buildRequest: (payload) => ({ ...operations.delete.buildRequest(payload), data: { orderId: payload.orderId } }),
  },
};
