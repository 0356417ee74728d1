import { pickEditableFields, pickFields } from '@hoistbook/domain';

import { isTransientStatus } from '../../api/createHttpClient';
import { removeUpload } from '../../storage/uploadStorage';
import { selectUpload } from '../../store/mediaSelectors';
import { uploadFailed, uploadProgressed, uploadRequeued } from '../../store/uploadsSlice';
import { getChangedFields } from '../../utils/formValues';
import { showWarningToast } from '../../utils/toast';
import { cacheOrderResponse } from '../directRequests';
import { queueWrite } from '../queueWrites';
import { synchronizeRecords } from '../synchronizeRecords';
import { cacheUploadedImages } from './mediaSources';
import { putFiles } from './putFiles';

const RETRY_DELAYS_MS = [1000, 2000, 4000];

/** Returns the body of the PATCH that gives the server's `media` a later edit of `upload`, or null. */
function buildUnsentEdit(upload, media) {
  const changes =
    upload?.updatedAt > media.updatedAt ? getChangedFields(media, pickEditableFields('media', upload)) : {};
  return Object.keys(changes).length > 0
    ? { ...changes, baseValues: pickFields(media, Object.keys(changes)), updatedAt: upload.updatedAt }
    : null;
}

/** Every step can be repeated: the server keeps one slot for the upload's id. */
function attemptUpload(upload, signal) {
  return async (dispatch, getState, { api, services }) => {
    const { id, companyId, orderId, kind, contentType, sizeBytes, durationSec, createdAt } = upload;
    const sendWrite = (method, url, data) => api.sendRequest({ method, url, data, companyId, retryCount: 0 });
    const { cache } = getState();
    // `order` is missing when the user can no longer see it.
    const cacheOrder = (order) =>
      order && cache.company?.id === companyId && dispatch(cacheOrderResponse(order, cache));

    // The user can edit the upload during any request. Resolves to `media` with those edits.
    async function sendEdits(media) {
      const edit = buildUnsentEdit(selectUpload(getState(), id), media);
      if (!edit) {
        return media;
      }
      await cacheOrder(await sendWrite('PATCH', `/media/${id}`, edit));
      return sendEdits({ ...media, ...edit });
    }

    dispatch(uploadProgressed({ id, percent: 0 }));
    const fields = { id, kind, contentType, sizeBytes, durationSec, ...pickEditableFields('media', upload) };
    const target = await sendWrite('POST', `/orders/${orderId}/media`, { ...fields, updatedAt: createdAt });
    if (!selectUpload(getState(), id)) {
      // The user's delete can have reached the server before this reservation did.
      await dispatch(queueWrite('deleteMedia', { orderId, id, kind }));
      return;
    }
    await cacheOrder(target.order);
    if (target.media.uploadState !== 'done') {
      await dispatch(putFiles(upload, target, signal));
    }
    // A document can print the photo once it is done, so an edit that hides it goes first.
    const editedMedia = await sendEdits(target.media);
    await cacheOrder(await sendWrite('POST', `/media/${id}/done`));
    await cacheUploadedImages(services, upload);
    await sendEdits(editedMedia);
    await dispatch(removeUpload(upload));
  };
}

/** A transfer can also break while the server is reachable. A sync distinguishes the two cases. */
function isConnectionLost(error) {
  return async (dispatch) =>
    error.code === 'offline' && (await dispatch(synchronizeRecords())).error?.code === 'offline';
}

/** Sends one upload, with retries. Never rejects: the upload ends up removed, queued again, or failed. */
export function sendUpload(upload, signal) {
  return async (dispatch, getState, { services: { timers } }) => {
    const retryDelaysMs = [...RETRY_DELAYS_MS];
    while (!signal.aborted) {
      try {
        await dispatch(attemptUpload(upload, signal));
        return;
      } catch (error) {
        if (signal.aborted || (await dispatch(isConnectionLost(error)))) {
          break;
        }
        if (retryDelaysMs.length === 0 || !isTransientStatus(error.details?.status)) {
          dispatch(uploadFailed({ id: upload.id, error: { code: error.code, details: error.details } }));
          showWarningToast(`A ${upload.kind} didn’t upload. It’s still on this phone.`);
          return;
        }
        await new Promise((resolve) => timers.setTimeout(resolve, retryDelaysMs.shift()));
      }
    }
    dispatch(uploadRequeued({ id: upload.id }));
  };
}
