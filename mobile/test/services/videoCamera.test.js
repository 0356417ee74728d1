import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { Dimensions } from 'react-native';

import VideoCamera from '../../src/services/VideoCamera';

afterEach(() => jest.restoreAllMocks());

function renderCamera() {
  const ref = createRef();
  render(<VideoCamera ref={ref} />);
  return {
    camera: ref.current,
    recordAsync: jest.spyOn(CameraView.prototype, 'recordAsync'),
    resumePreview: jest.spyOn(CameraView.prototype, 'resumePreview').mockResolvedValue(),
  };
}

function rotateDisplay() {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, width: window.height, height: window.width } });
}

test('a rotation binds the camera again', () => {
  const { resumePreview } = renderCamera();

  rotateDisplay();

  expect(resumePreview).toHaveBeenCalledTimes(1);
});

test('a rotation does not interrupt a recording', () => {
  const { camera, recordAsync, resumePreview } = renderCamera();
  recordAsync.mockReturnValue(new Promise(() => {}));
  camera.recordVideo();

  rotateDisplay();

  expect(resumePreview).not.toHaveBeenCalled();
});
