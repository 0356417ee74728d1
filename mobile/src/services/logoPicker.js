import { SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { saveResizedImage } from './saveResizedImage';

// At 4 bytes a pixel, even an incompressible image of this size stays under MAX_LOGO_BYTES.
const MAX_SIDE_PIXELS = 480;
const JPEG_QUALITY = 0.9;

export const logoPicker = {
  /** Opens the system's photo picker, which needs no permission. Resolves to a data URL, or null on cancel. */
  async pickLogo() {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    if (canceled) {
      return null;
    }
    const [{ uri, mimeType }] = assets;
    // Any other type can have transparency, which JPEG would turn black.
    const format = mimeType === 'image/jpeg' ? SaveFormat.JPEG : SaveFormat.PNG;
    const { base64 } = await saveResizedImage(uri, {
      maxSide: MAX_SIDE_PIXELS,
      format,
      compress: JPEG_QUALITY,
      base64: true,
    });
    return `data:image/${format};base64,${base64}`;
  },
};
