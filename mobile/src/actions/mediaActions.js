import { removeUpload } from '../storage/uploadStorage';
import { selectUploads } from '../store/mediaSelectors';
import { selectCompanyId } from '../store/sessionSelectors';
import { sendRequest } from '../sync/directRequests';
import { MEDIA_VARIANTS, resolveSignedUrl } from '../sync/media/mediaSources';
import { queueWrite } from '../sync/queueWrites';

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
    const upload = selectUploads(getState()).find((candidate) => candidate.id === id);
    if (upload) {
      await dispatch(removeUpload(upload));
    }
    if (!upload || upload.companyId === selectCompanyId(getState())) {
      await dispatch(queueWrite('deleteMedia', { orderId, id, kind }));
    }
  };
}
