import AsyncStorage from '@react-native-async-storage/async-storage';

import { billing } from './billing';
import { camera } from './camera';
import { csvFiles } from './csvFiles';
import DateTimePicker from './DateTimePicker';
import { filePicker } from './filePicker';
import { imageCache } from './imageCache';
import { logger } from './logger';
import { logoPicker } from './logoPicker';
import { mediaEncoder } from './mediaEncoder';
import { mediaFiles } from './mediaFiles';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { pdf } from './pdf';
import { timers } from './timers';
import { tokenStorage } from './tokenStorage';
import VideoCamera from './VideoCamera';
import VideoPlayer from './VideoPlayer';

/** Creates the `services` that `App` takes, on the phone's own APIs. */
export function createDeviceServices({ apiUrl }) {
  return {
    apiUrl,
    billing,
    camera,
    clock: Date,
    csvFiles,
    DateTimePicker,
    filePicker,
    imageCache,
    logger,
    logoPicker,
    mediaEncoder,
    mediaFiles,
    network: createNetwork(apiUrl),
    notifications: createNotifications(),
    pdf,
    storage: AsyncStorage,
    timers,
    tokenStorage,
    VideoCamera,
    VideoPlayer,
  };
}
