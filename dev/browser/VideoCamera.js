import { MEDIA_LIMITS } from '@hoistbook/domain';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

const CONTENT_TYPE = 'video/mp4';
const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

/** Records the computer's webcam. */
export default function VideoCamera({ ref, onReady, onError }) {
  const videoRef = useRef(null);
  const recorderRef = useRef(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    const streamPromise = navigator.mediaDevices.getUserMedia({ video: true, audio: true }).then(
      (stream) => (video.srcObject = stream),
      () => handleError(),
    );
    return () => {
      streamPromise.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    };
  }, []);

  useImperativeHandle(ref, () => ({
    async recordVideo() {
      const recorder = new MediaRecorder(videoRef.current.srcObject, { mimeType: CONTENT_TYPE });
      recorderRef.current = recorder;
      recorder.start();
      const timer = setTimeout(() => recorder.stop(), MEDIA_LIMITS.videoSeconds * 1000);
      const { data } = await new Promise((resolve) => (recorder.ondataavailable = resolve));
      clearTimeout(timer);
      return { uri: URL.createObjectURL(data), contentType: CONTENT_TYPE };
    },
    stopRecording: () => recorderRef.current.stop(),
  }));

  return <video ref={videoRef} autoPlay muted playsInline style={VIDEO_STYLE} onPlaying={onReady} />;
}
