import { pickFields } from '@hoistbook/domain';

import { TIMEOUT_MS } from '../api/createHttpClient';
import { editUpload, removeUpload } from '../storage/uploadStorage';
import { selectIsUploading, selectQueuedCustomerPhotos, selectUpload } from '../store/mediaSelectors';
import { selectCompanyId } from '../store/sessionSelectors';
import { getServerTimestamp } from '../sync/clockOffset';
import { sendRequest } from '../sync/directRequests';
import { MEDIA_VARIANTS, resolveSignedUrl } from '../sync/media/mediaSources';
import { queueEdit, queueWrite } from '../sync/queueWrites';
import { AppError } from '../utils/AppError';

const UPLOAD_POLL_INTERVAL_MS = 200;

/**
 * Resolves to `{ uri, cacheKey? }` for the "file" or "thumbnail" of a media item. It asks the server only when the
 * phone has no copy.
 */
export function loadMediaSource(item, variant) {
  return async (dispatch, getState, { services: { apiUrl, imageCache, mediaFiles } }) => {
    const { getLocalPath, getCacheKey, urlField } = MEDIA_VARIANTS[variant];
    if (item.isLocal) {
      return { uri: await mediaFiles.getUri(getLocalPath(item)) };
    }
    const cacheKey = getCacheKey(item);
    const cachedUri = await imageCache.findImageUri(cacheKey);
    if (cachedUri) {
      return { uri: cachedUri };
    }
    const urls = await dispatch(sendRequest({ url: `/media/${item.id}` }));
    return { uri: resolveSignedUrl(apiUrl, urls[urlField]), cacheKey };
  };
}

/** Deletes an item of `selectOrderMedia`. The server can have a record of an upload whose response was lost. */
export function deleteMediaItem({ id, orderId, kind }) {
  return async (dispatch, getState) => {
    const upload = selectUpload(getState(), id);
    if (upload) {
      await dispatch(removeUpload(upload));
    }
    if (!upload || upload.companyId === selectCompanyId(getState())) {
      await dispatch(queueWrite('deleteMedia', { orderId, id, kind }));
    }
  };
}

/** Sets the `caption` or `isCustomerVisible` of an item of `selectOrderMedia`, as the user saw it, to those of `data`. */
export function editMediaItem(item, data) {
  return (dispatch, getState, { services: { clock } }) => {
    const upload = selectUpload(getState(), item.id);
    if (upload) {
      const updatedAt = getServerTimestamp(getState(), clock);
      return dispatch(editUpload(upload, { ...data, updatedAt }));
    }
    return dispatch(queueEdit('updateMedia', { ids: pickFields(item, ['orderId', 'id']), record: item, data }));
  };
}

/**
 * Waits for this phone's uploads of the photos that the order's documents print, and rejects while any such photo is not
 * on the server. Call it after `requireSyncedOrder`, and before numbering a document.
 */
export function requireUploadedPhotos(orderId) {
  return async (dispatch, getState, { services: { timers } }) => {
    const listMissingPhotos = () => selectQueuedCustomerPhotos(getState(), orderId);
    const isInProgress = () =>
      selectIsUploading(getState()) && listMissingPhotos().some((item) => item.isLocal && !item.error);

    for (let elapsedMs = 0; isInProgress() && elapsedMs < TIMEOUT_MS; elapsedMs += UPLOAD_POLL_INTERVAL_MS) {
      await new Promise((resolve) => timers.setTimeout(resolve, UPLOAD_POLL_INTERVAL_MS));
    }
    const missingCount = listMissingPhotos().length;
    if (missingCount > 0) {
      throw new AppError(
        'photos_not_uploaded',
        `order ${orderId} has ${missingCount} customer photos that are not uploaded`,
      );
    }
  };
}
