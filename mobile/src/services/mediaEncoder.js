import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';

const PHOTO_FORMAT = { maxSide: 1920, compress: 0.8 };
const THUMBNAIL_FORMAT = { maxSide: 360, compress: 0.7 };
const VIDEO_LOAD_TIMEOUT_MS = 5000;

/** Resolves to a native image, which the caller must release. `source` is a file URI or a native image. */
async function renderImage(source, size) {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) {
      context.resize(size);
    }
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Measures the decoded image, because a picker can report the size before EXIF rotation. It never enlarges. */
async function saveJpeg(source, { maxSide, compress }) {
  const original = await renderImage(source);
  const longSide = original.width >= original.height ? 'width' : 'height';
  const size = { [longSide]: Math.min(original[longSide], maxSide) };
  const image = await renderImage(original, size).finally(() => original.release());
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress }).finally(() => image.release());
  return uri;
}

/** Until the player is ready, iOS answers a request for frames with an empty array. */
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

/** Each method takes a file URI, and resolves to the URI of a new JPEG in the cache directory. */
export const mediaEncoder = {
  /** Re-encoding also converts HEIC and drops the GPS position. */
  encodePhoto: (uri) => saveJpeg(uri, PHOTO_FORMAT),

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
