import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';
import { createRef } from 'react';

import { camera } from '../../src/services/camera';
import VideoCamera from '../../src/services/VideoCamera';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const PICKED_PHOTO = { type: 'image', uri: 'file:///cache/photo.heic' };

beforeEach(() => {
  jest.clearAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('takePhoto asks for permission first, and does not launch after a denial', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(camera.takePhoto()).rejects.toMatchObject({ code: 'permission_denied', details: { device: 'camera' } });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('takePhoto reports a denial that happens during the launch', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  await expect(camera.takePhoto()).rejects.toMatchObject({ code: 'permission_denied' });
});

test('takePhoto resolves to no assets on cancel', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await camera.takePhoto()).toEqual([]);
});

test('pickFromLibrary converts milliseconds to seconds and ignores fileSize', async () => {
  const video = { type: 'video', uri: 'file:///cache/a.mp4', mimeType: 'video/mp4', duration: 20_500, fileSize: 9 };
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [video] });

  expect(await camera.pickFromLibrary({ allowsVideo: true, selectionLimit: 5 })).toEqual([
    { kind: 'video', uri: 'file:///cache/a.mp4', contentType: 'video/mp4', durationSec: 20.5 },
  ]);
});

test('pickFromLibrary offers only images without allowsVideo', async () => {
  await camera.pickFromLibrary({ allowsVideo: false, selectionLimit: 2 });

  expect(ImagePicker.launchImageLibraryAsync.mock.lastCall).toMatchObject([
    { mediaTypes: ['images'], selectionLimit: 2 },
  ]);
});

test.each([
  ['a photo', { assets: [PICKED_PHOTO] }, [{ kind: 'photo', uri: PICKED_PHOTO.uri }]],
  ['null', null, []],
  ['an error', { code: 'ERR_FAILED', message: 'failed' }, []],
])('getPendingAssets reads a pending result that is %s', async (description, pendingResult, expectedAssets) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await camera.getPendingAssets()).toEqual(expectedAssets);
});

test('requireRecordingPermissions names a denied microphone', async () => {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted: true });
  jest.spyOn(Camera, 'requestMicrophonePermissionsAsync').mockResolvedValue({ granted: false });

  await expect(camera.requireRecordingPermissions()).rejects.toMatchObject({ details: { device: 'microphone' } });
});

describe('VideoCamera', () => {
  function renderCamera(recordedUri) {
    const ref = createRef();
    const recordAsync = jest.spyOn(CameraView.prototype, 'recordAsync').mockResolvedValue({ uri: recordedUri });
    render(<VideoCamera ref={ref} />);
    return { ref, recordAsync };
  }

  test('records at most 60 s of 720p H.264 at 2 Mbit/s', async () => {
    const { ref, recordAsync } = renderCamera('file:///cache/a.mp4');

    await ref.current.recordVideo();

    expect(recordAsync).toHaveBeenCalledWith({ maxDuration: 60, codec: 'avc1' });
    expect(recordAsync.mock.contexts[0].props).toMatchObject({
      mode: 'video',
      videoQuality: '720p',
      videoBitrate: 2_000_000,
    });
  });

  test.each([
    ['file:///cache/a.mov', 'video/quicktime'],
    ['file:///cache/a.mp4', 'video/mp4'],
  ])('gives %s the content type %s', async (uri, contentType) => {
    const { ref } = renderCamera(uri);

    expect(await ref.current.recordVideo()).toEqual({ uri, contentType });
  });
});
