import { sendRequest } from '../directRequests';
import { getFilePath, getThumbnailPath } from './uploadStorage';

// Signed URLs change, so the image cache is keyed by the media id.
const VARIANTS = {
  file: { getLocalPath: getFilePath, getCacheKey: (item) => item.id, urlField: 'url' },
  thumbnail: {
    getLocalPath: getThumbnailPath,
    getCacheKey: (item) => `${item.id}-thumbnail`,
    urlField: 'thumbnailUrl',
  },
};

/** Moves a signed URL to the app's own API address, which a server behind a proxy may not know. */
export function resolveSignedUrl(apiUrl, signedUrl) {
  const { pathname, search } = new URL(signedUrl);
  return `${apiUrl}${pathname}${search}`;
}

/**
 * Resolves to `{ uri, cacheKey? }` for the "file" or "thumbnail" of a media item. It asks the server only when the
 * phone has no copy.
 */
export function loadMediaSource(item, variant) {
  return async (dispatch, getState, { services: { apiUrl, imageCache, mediaFiles } }) => {
    const { getLocalPath, getCacheKey, urlField } = VARIANTS[variant];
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

/** Copies the images of a confirmed upload to the image cache, so that this phone need not download them. */
export async function cacheUploadedImages({ imageCache, mediaFiles }, upload) {
  const variants = [upload.kind === 'photo' && VARIANTS.file, upload.hasThumbnail && VARIANTS.thumbnail];
  const saveVariant = async ({ getLocalPath, getCacheKey }) =>
    imageCache.saveImage(await mediaFiles.getUri(getLocalPath(upload)), getCacheKey(upload));
  // An image that is not cached is downloaded when it is shown.
  await Promise.allSettled(variants.filter(Boolean).map(saveVariant));
}
