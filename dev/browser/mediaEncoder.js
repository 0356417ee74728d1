import { mediaEncoder as deviceEncoder } from '@hoistbook/mobile/src/services/mediaEncoder';

/** Resolves to a video element that has decoded its first frame. */
export function loadVideo(uri) {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`cannot load video: ${video.error.message}`));
    Object.assign(video, { src: uri, currentTime: 0.001 });
  });
}

/** In a browser, expo-video cannot extract frames. */
export const mediaEncoder = {
  ...deviceEncoder,

  async createVideoThumbnail(uri) {
    const video = await loadVideo(uri);
    const canvas = Object.assign(document.createElement('canvas'), {
      width: video.videoWidth,
      height: video.videoHeight,
    });
    canvas.getContext('2d').drawImage(video, 0, 0);
    return deviceEncoder.createPhotoThumbnail(canvas.toDataURL());
  },
};
