import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

// At 4 bytes a pixel, even an incompressible image of this size stays under MAX_LOGO_BYTES.
const MAX_SIDE_PIXELS = 480;
const JPEG_QUALITY = 0.9;

/** Reads the size from the decoded image, because the picker reports 0 when the system does not provide it. */
async function encodeResizedImage(uri, format) {
  const context = ImageManipulator.manipulate(uri);
  const sharedObjects = [context];
  try {
    const original = await context.renderAsync();
    sharedObjects.push(original);
    const longSide = original.width >= original.height ? 'width' : 'height';
    const resized = await context.resize({ [longSide]: Math.min(original[longSide], MAX_SIDE_PIXELS) }).renderAsync();
    sharedObjects.push(resized);
    const { base64 } = await resized.saveAsync({ format, compress: JPEG_QUALITY, base64: true });
    return `data:image/${format};base64,${base64}`;
  } finally {
    sharedObjects.forEach((sharedObject) => sharedObject.release());
  }
}

export const logoPicker = {
  /** Opens the system's photo picker, which needs no permission. Resolves to a data URL, or null on cancel. */
  async pickLogo() {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    if (canceled) {
      return null;
    }
    const [{ uri, mimeType }] = assets;
    // Any other type can have transparency, which JPEG would turn black.
    return encodeResizedImage(uri, mimeType === 'image/jpeg' ? SaveFormat.JPEG : SaveFormat.PNG);
  },
};
