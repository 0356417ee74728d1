import { MEDIA_LIMITS } from '@hoistbook/domain';
import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useImperativeHandle, useRef } from 'react';

/**
 * The viewfinder. `ref.recordVideo()` resolves to `{ uri, contentType }` after `ref.stopRecording()` or at the
 * duration limit. It may be called only after `onReady`.
 */
export default function VideoCamera({ ref, isLightOn, style, onReady, onError }) {
  const cameraRef = useRef(null);
  // A screen lock would end the recording.
  useKeepAwake();

  useImperativeHandle(ref, () => ({
    async recordVideo() {
      // iOS ignores `videoBitrate` without a codec.
      const { uri } = await cameraRef.current.recordAsync({ maxDuration: MEDIA_LIMITS.videoSeconds, codec: 'avc1' });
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
      enableTorch={isLightOn}
      style={style}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
