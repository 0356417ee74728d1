import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';

import { mediaEncoder } from '../../src/services/mediaEncoder';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const unreleasedObjects = new Set();

function createNativeObject(fields) {
  const object = { ...fields, release: () => unreleasedObjects.delete(object) };
  unreleasedObjects.add(object);
  return object;
}

/** Every file URI decodes to `fileSize`. The URI of a saved image encodes its size and format. */
function mockManipulator(fileSize) {
  ImageManipulator.manipulate.mockImplementation((source) => {
    let { width, height } = typeof source === 'string' ? fileSize : source;
    const saveAsync = async ({ format, base64 }) => ({ uri: `${width}x${height}.${format}`, base64: base64 && 'AAAA' });
    return createNativeObject({
      resize(size) {
        const scale = size.width ? size.width / width : size.height / height;
        [width, height] = [Math.round(width * scale), Math.round(height * scale)];
      },
      renderAsync: async () => createNativeObject({ width, height, saveAsync }),
    });
  });
}

/** Like the iOS player, it has frames only after it has reported "readyToPlay". */
function mockPlayer(finalStatus) {
  let status = 'loading';
  const player = createNativeObject({
    addListener: (eventName, listener) =>
      setTimeout(() => {
        status = finalStatus;
        listener({ status });
      }),
    generateThumbnailsAsync: async () =>
      status === 'readyToPlay' ? [createNativeObject({ width: 720, height: 1280 })] : [],
  });
  createVideoPlayer.mockReturnValue(player);
}

beforeEach(() => {
  unreleasedObjects.clear();
  mockManipulator({ width: 4032, height: 3024 });
});

afterEach(() => jest.useRealTimers());

test.each([
  [4032, 3024, '1920x1440.jpeg'],
  [3024, 4032, '1440x1920.jpeg'],
  [800, 600, '800x600.jpeg'],
])('encodePhoto saves a HEIC of %d×%d as %s', async (width, height, expectedUri) => {
  mockManipulator({ width, height });

  expect(await mediaEncoder.encodePhoto('file:///photo.heic')).toBe(expectedUri);
});

test('encodeDocumentPhoto returns a data URL of a JPEG within maxSide', async () => {
  expect(await mediaEncoder.encodeDocumentPhoto('file:///photo.jpg', 320)).toEqual({
    uri: '320x240.jpeg',
    dataUrl: 'data:image/jpeg;base64,AAAA',
  });
});

test('createPhotoThumbnail saves a small JPEG', async () => {
  expect(await mediaEncoder.createPhotoThumbnail('file:///photo.jpg')).toBe('360x270.jpeg');
});

test('createVideoThumbnail waits for the player before it asks for a frame', async () => {
  mockPlayer('readyToPlay');

  expect(await mediaEncoder.createVideoThumbnail('file:///video.mov')).toBe('203x360.jpeg');
});

test('createVideoThumbnail releases the player, the frame and every image', async () => {
  mockPlayer('readyToPlay');

  await mediaEncoder.createVideoThumbnail('file:///video.mov');

  expect(unreleasedObjects.size).toBe(0);
});

test('createVideoThumbnail rejects and releases the player for an unreadable video', async () => {
  mockPlayer('error');

  await expect(mediaEncoder.createVideoThumbnail('file:///video.mov')).rejects.toThrow('video did not load');
  expect(unreleasedObjects.size).toBe(0);
});

test('createVideoThumbnail times out when the player never becomes ready', async () => {
  jest.useFakeTimers();
  mockPlayer('loading');

  const thumbnailPromise = mediaEncoder.createVideoThumbnail('file:///video.mov');
  jest.advanceTimersByTime(5000);

  await expect(thumbnailPromise).rejects.toThrow('video did not load in 5000 ms');
});
