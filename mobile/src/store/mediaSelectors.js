import { compareStrings, isCustomerPhoto } from '@hoistbook/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectOrder } from './recordSelectors';

export const selectUploads = (state) => state.uploads;

export const selectUpload = (state, uploadId) => state.uploads.find(({ id }) => id === uploadId);

export const selectFailedUploads = (state) => state.uploads.filter((upload) => upload.uploadState === 'failed');

/** Returns the order's media and this phone's uploads for it, oldest first. An upload has `isLocal`. */
export const selectOrderMedia = createSelector(
  [(state, orderId) => selectOrder(state, orderId)?.media, selectUploads, (state, orderId) => orderId],
  (serverItems = [], uploads, orderId) => {
    const localItems = uploads.filter((upload) => upload.orderId === orderId);
    const remoteItems = serverItems.filter((item) => !localItems.some(({ id }) => id === item.id));
    return [...remoteItems, ...localItems].sort((left, right) => compareStrings(left.createdAt, right.createdAt));
  },
);

/** Returns the photos that the order's next document should print, and that are not on the server yet. */
export const selectQueuedCustomerPhotos = createSelector([selectOrderMedia], (items) =>
  items.filter((item) => isCustomerPhoto(item) && item.uploadState !== 'done'),
);

/** The outbox gets the connection first. An upload also waits while the creation of its order is rejected. */
function isBlockedByOutbox(upload, entries) {
  return entries.some(({ rejection, isAccepted, type, payload }) =>
    rejection ? type === 'createOrder' && payload.id === upload.orderId : !isAccepted,
  );
}

export function selectNextUpload({ connection, outbox, uploads }) {
  return connection.isOffline
    ? undefined
    : uploads.find((upload) => upload.uploadState === 'queued' && !isBlockedByOutbox(upload, outbox));
}

export function selectIsUploading(state) {
  return state.uploads.some((upload) => upload.uploadState === 'uploading') || Boolean(selectNextUpload(state));
}
