import { isTransientStatus } from '../../api/createHttpClient';
import { removeUpload } from '../../storage/uploadStorage';
import { selectUploads } from '../../store/mediaSelectors';
import { uploadFailed, uploadProgressed, uploadRequeued } from '../../store/uploadsSlice';
import { showWarningToast } from '../../utils/toast';
import { cacheOrderResponse } from '../directRequests';
import { queueWrite } from '../queueWrites';
import { synchronizeRecords } from '../synchronizeRecords';
import { cacheUploadedImages } from './mediaSources';
import { putFiles } from './putFiles';

const RETRY_DELAYS_MS = [1000, 2000, 4000];

/** Every step can be repeated: the server keeps one slot for the upload's id. */
function attemptUpload(upload, signal) {
  return async (dispatch, getState, { api, services }) => {
    const { id, companyId, orderId, kind, contentType, sizeBytes, durationSec, createdAt } = upload;
    const sendPost = (url, data) => api.sendRequest({ method: 'POST', url, data, companyId, retryCount: 0 });
    const { cache } = getState();
    // `order` is missing when the user can no longer see it.
    const cacheOrder = (order) =>
      order && cache.company?.id === companyId && dispatch(cacheOrderResponse(order, cache));

    dispatch(uploadProgressed({ id, percent: 0 }));
    const fields = { id, kind, contentType, sizeBytes, durationSec, updatedAt: createdAt };
    const target = await sendPost(`/orders/${orderId}/media`, fields);
    if (!selectUploads(getState()).some((storedUpload) => storedUpload.id === id)) {
      // The user's delete can have reached the server before this reservation did.
      await dispatch(queueWrite('deleteMedia', { orderId, id, kind }));
      return;
    }
    await cacheOrder(target.order);
    if (target.media.uploadState !== 'done') {
      await dispatch(putFiles(upload, target, signal));
    }
    await cacheOrder(await sendPost(`/media/${id}/done`));
    await cacheUploadedImages(services, upload);
    await dispatch(removeUpload(upload));
  };
}

/** A transfer can also break while the server is reachable. A sync tells the two cases apart. */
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
