import { MEDIA_LIMITS } from '@hoistbook/domain';
import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { Dimensions } from 'react-native';

/**
 * The viewfinder. `ref.recordVideo()` resolves to `{ uri, contentType }` after `ref.stopRecording()` or at the
 * duration limit. It may be called only after `onReady`.
 */
export default function VideoCamera({ ref, isLightOn, style, onReady, onError }) {
  const cameraRef = useRef(null);
  const isRecordingRef = useRef(false);
  // A screen lock would end the recording.
  useKeepAwake();

  // Android gives a video the display's rotation at the time when the camera was bound. `resumePreview` binds it again,
  // which would end a recording.
  useEffect(() => {
    const subscription = Dimensions.addEventListener('change', () => {
      if (!isRecordingRef.current) {
        cameraRef.current?.resumePreview();
      }
    });
    return () => subscription.remove();
  }, []);

  useImperativeHandle(ref, () => ({
    async recordVideo() {
      isRecordingRef.current = true;
      // iOS ignores `videoBitrate` without a codec.
      const { uri } = await cameraRef.current
        .recordAsync({ maxDuration: MEDIA_LIMITS.videoSeconds, codec: 'avc1' })
        .finally(() => (isRecordingRef.current = false));
      return { uri, contentType: uri.endsWith('.mov') ? 'video/quicktime' : 'video/mp4' };
    },
    stopRecording: () => cameraRef.current.stopRecording(),
  }));

  return (
    <CameraView
      ref={cameraRef}
      mode="video"
      videoQuality="720p"
      videoBitrate={2_000_000}
      responsiveOrientationWhenOrientationLocked
      enableTorch={isLightOn}
      style={style}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
