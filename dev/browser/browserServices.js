import { createFakeImageCache } from '../imageCache.fake.js';
import { camera } from './camera.js';
import { csvFiles } from './csvFiles.js';
import DateTimePicker from './DateTimePicker.js';
import { filePicker } from './filePicker.js';
import { mediaEncoder } from './mediaEncoder.js';
import { mediaFiles } from './mediaFiles.js';
import { network } from './network.js';
import { createBrowserNotifications } from './notifications.js';
import { pdf } from './pdf.js';
import { tokenStorage } from './tokenStorage.js';
import VideoCamera from './VideoCamera.js';
import VideoPlayer from './VideoPlayer.js';

/** Stand-ins for the device services that a browser lacks. */
export const browserServices = {
  camera,
  csvFiles,
  DateTimePicker,
  filePicker,
  imageCache: createFakeImageCache(),
  mediaEncoder,
  mediaFiles,
  network,
  notifications: createBrowserNotifications(),
  pdf,
  tokenStorage,
  VideoCamera,
  VideoPlayer,
};
