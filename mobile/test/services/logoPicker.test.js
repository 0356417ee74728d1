import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { logoPicker } from '../../src/services/logoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

function mockPickedImage({ width = 2000, height = 1000, mimeType = 'image/png' } = {}) {
  const image = { width, height, release: jest.fn(), saveAsync: jest.fn(async () => ({ base64: 'AAAA' })) };
  const context = { release: jest.fn(), renderAsync: async () => image, resize: jest.fn().mockReturnThis() };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///picked', mimeType }] });
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test.each([
  [{ width: 4000, height: 1000 }, { width: 480 }],
  [{ width: 3024, height: 4032 }, { height: 480 }],
  [{ width: 200, height: 100 }, { width: 200 }],
])('an image of %j is resized to %j', async (size, expectedSize) => {
  const { context } = mockPickedImage(size);

  await logoPicker.pickLogo();

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test.each([
  ['image/jpeg', 'jpeg'],
  ['image/png', 'png'],
  ['image/heic', 'png'],
])('%s is encoded as %s', async (mimeType, format) => {
  const { image } = mockPickedImage({ mimeType });

  expect(await logoPicker.pickLogo()).toBe(`data:image/${format};base64,AAAA`);
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format }));
});

test('cancelling resolves to null', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await logoPicker.pickLogo()).toBeNull();
});

test('native images are released when encoding fails', async () => {
  const { context, image } = mockPickedImage();
  image.saveAsync.mockRejectedValue(new Error('disk full'));

  await expect(logoPicker.pickLogo()).rejects.toThrow('disk full');

  expect(context.release).toHaveBeenCalledTimes(2);
  expect(image.release).toHaveBeenCalledTimes(2);
});
