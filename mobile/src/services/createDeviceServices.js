import AsyncStorage from '@react-native-async-storage/async-storage';

import { billing } from './billing';
import { csvFiles } from './csvFiles';
import DateTimePicker from './DateTimePicker';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { pdf } from './pdf';
import { tokenStorage } from './tokenStorage';

/** Creates the `services` that `App` takes, on the phone's own APIs. */
export function createDeviceServices({ apiUrl }) {
  return {
    apiUrl,
    billing,
    clock: Date,
    csvFiles,
    DateTimePicker,
    network: createNetwork(apiUrl),
    notifications: createNotifications(),
    pdf,
    storage: AsyncStorage,
    tokenStorage,
  };
}
