import { getFilePath, getThumbnailPath } from '../../storage/uploadStorage';

// Signed URLs change, so the image cache is keyed by the media id.
export const MEDIA_VARIANTS = {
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

/** Copies the images of a confirmed upload to the image cache, so that this phone need not download them. */
export async function cacheUploadedImages({ imageCache, mediaFiles }, upload) {
  const variants = [upload.kind === 'photo' && MEDIA_VARIANTS.file, upload.hasThumbnail && MEDIA_VARIANTS.thumbnail];
  const saveVariant = async ({ getLocalPath, getCacheKey }) =>
    imageCache.saveImage(await mediaFiles.getUri(getLocalPath(upload)), getCacheKey(upload));
  // An image that is not cached is downloaded when it is shown.
  await Promise.allSettled(variants.filter(Boolean).map(saveVariant));
}
