import { SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';

import { saveResizedImage } from './saveResizedImage';

const PHOTO_FORMAT = { maxSide: 1920, compress: 0.8 };
const THUMBNAIL_FORMAT = { maxSide: 360, compress: 0.7 };
const VIDEO_LOAD_TIMEOUT_MS = 5000;

async function saveJpeg(source, options) {
  const { uri } = await saveResizedImage(source, { ...options, format: SaveFormat.JPEG });
  return uri;
}

/** Until the player is ready, iOS returns an empty array of frames. */
function waitUntilReady(player) {
  let timer;
  return new Promise((resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`video did not load in ${VIDEO_LOAD_TIMEOUT_MS} ms`)),
      VIDEO_LOAD_TIMEOUT_MS,
    );
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') {
        resolve();
      } else if (status === 'error') {
        reject(new Error(`video did not load: ${error?.message}`));
      }
    });
  }).finally(() => clearTimeout(timer));
}

/** Unless noted, a method takes a file URI, and resolves to the URI of a new JPEG in the cache directory. */
export const mediaEncoder = {
  /** Re-encoding also converts HEIC and drops the GPS position. */
  encodePhoto: (uri) => saveJpeg(uri, PHOTO_FORMAT),

  /** Takes a file URI or a URL. Resolves to `{ uri, dataUrl }`, because iOS prints no image from a file. */
  async encodeDocumentPhoto(uri, maxSide) {
    const image = await saveResizedImage(uri, { ...PHOTO_FORMAT, maxSide, format: SaveFormat.JPEG, base64: true });
    return { uri: image.uri, dataUrl: `data:image/jpeg;base64,${image.base64}` };
  },

  createPhotoThumbnail: (uri) => saveJpeg(uri, THUMBNAIL_FORMAT),

  async createVideoThumbnail(uri) {
    const player = createVideoPlayer(uri);
    try {
      await waitUntilReady(player);
      const [frame] = await player.generateThumbnailsAsync([0]);
      return await saveJpeg(frame, THUMBNAIL_FORMAT).finally(() => frame.release());
    } finally {
      player.release();
    }
  },
};
