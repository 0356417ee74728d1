// An Asset is `{ kind: 'photo', uri }` or `{ kind: 'video', uri, contentType, durationSec }`. Its file is in a cache
// directory that the OS may purge.

import { Camera } from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { AppError } from '../utils/AppError';

function convertToAsset({ type, uri, mimeType, duration: durationMs }) {
  return type === 'video'
    ? { kind: 'video', uri, contentType: mimeType, durationSec: durationMs ? durationMs / 1000 : null }
    : { kind: 'photo', uri };
}

function listAssets(pickerResult) {
  return (pickerResult?.assets ?? []).map(convertToAsset);
}

function createDeniedError(device) {
  return new AppError('permission_denied', `${device} permission is not granted`, { device });
}

async function requirePermission(device, requestPermission) {
  const { granted } = await requestPermission();
  if (!granted) {
    throw createDeniedError(device);
  }
}

/** A denial rejects with the code "permission_denied", and "camera" or "microphone" in `details.device`. */
export const camera = {
  /** Resolves to an array with the photo's Asset, which is empty when the user cancels. */
  async takePhoto() {
    // Without this request, iOS rejects the launch and never asks.
    await requirePermission('camera', ImagePicker.requestCameraPermissionsAsync);
    try {
      return listAssets(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
    } catch (error) {
      // Android 9 and older also ask for storage access here.
      throw error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? createDeniedError('camera') : error;
    }
  },

  /** Resolves to the picked Assets. The system's picker needs no permission. */
  async pickFromLibrary({ allowsVideo, selectionLimit }) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: allowsVideo ? ['images', 'videos'] : ['images'],
      allowsMultipleSelection: true,
      selectionLimit,
      // iOS only: compresses a video, to a codec that Android phones also play.
      videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
    });
    return listAssets(result);
  },

  /** Resolves to the Assets of a capture during which Android killed the app. */
  async getPendingAssets() {
    return listAssets(await ImagePicker.getPendingResultAsync());
  },

  async requireRecordingPermissions() {
    await requirePermission('camera', Camera.requestCameraPermissionsAsync);
    await requirePermission('microphone', Camera.requestMicrophonePermissionsAsync);
  },

  openSettings: () => Linking.openSettings(),
};
