/** Deletes the downloaded images and the files made for sharing. Call it when the user loses access to any data. */
export async function deleteCachedFiles({ imageCache, mediaFiles }) {
  await Promise.all([imageCache.deleteImages(), mediaFiles.deleteSharedCopies()]);
}
