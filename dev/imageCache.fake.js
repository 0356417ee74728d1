/** An `imageCache` service that keeps the URIs of saved images in memory, in `urisByKey`. */
export function createFakeImageCache() {
  const urisByKey = new Map();
  return {
    urisByKey,
    findImageUri: async (cacheKey) => urisByKey.get(cacheKey) ?? null,
    saveImage: async (uri, cacheKey) => urisByKey.set(cacheKey, uri),
    deleteImages: async () => urisByKey.clear(),
  };
}
