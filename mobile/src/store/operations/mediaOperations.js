import { defineOrderChildOperations } from './orderChildOperations';

// Media is added through the upload queue, so that a large file never delays the outbox.
export const mediaOperations = {
  deleteMedia: defineOrderChildOperations({ arrayName: 'media', getUrl: () => '/media' }).delete,
};
