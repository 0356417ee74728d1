import { defineOrderChildOperations } from './orderChildOperations';

const operations = defineOrderChildOperations({ recordType: 'media', arrayName: 'media', getUrl: () => '/media' });

// Media is added through the upload queue, so that a large file never delays the outbox.
export const mediaOperations = {
  updateMedia: operations.update,
  deleteMedia: operations.delete,
};
