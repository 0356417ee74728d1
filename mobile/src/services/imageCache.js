import { Image } from 'expo-image';

/** The disk cache of expo-image, which also stores each remote image that is rendered with a `cacheKey`. */
export const imageCache = {
  /** Resolves to a file URI, or null. */
  async findImageUri(cacheKey) {
    const filePath = await Image.getCachePathAsync(cacheKey);
    return filePath && `file://${filePath}`;
  },

  saveImage: (fileUri, cacheKey) => Image.writeToCacheAsync(fileUri, cacheKey),

  async deleteImages() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
