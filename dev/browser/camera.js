import { AppError } from '@hoistbook/mobile/src/utils/AppError';

import { chooseFiles } from './chooseFiles.js';
import { loadVideo } from './mediaEncoder.js';

async function convertToAsset(file) {
  const uri = URL.createObjectURL(file);
  return file.type.startsWith('video/')
    ? { kind: 'video', uri, contentType: file.type, durationSec: (await loadVideo(uri)).duration }
    : { kind: 'photo', uri };
}

async function chooseAssets(inputProperties) {
  return Promise.all((await chooseFiles(inputProperties)).map(convertToAsset));
}

/** A file dialog replaces both the photo camera and the library. */
export const camera = {
  takePhoto: () => chooseAssets({ accept: 'image/*' }),

  pickFromLibrary: ({ allowsVideo }) =>
    chooseAssets({ accept: allowsVideo ? 'image/*,video/*' : 'image/*', multiple: true }),

  getPendingAssets: async () => [],

  async requireRecordingPermissions() {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true, audio: true }).catch((error) => {
      throw new AppError('permission_denied', error.message, { device: 'camera' });
    });
    stream.getTracks().forEach((track) => track.stop());
  },

  openSettings: async () => window.alert('Allow the camera and the microphone in this browser’s site settings.'),
};
