import { csvFiles } from './csvFiles.js';
import DateTimePicker from './DateTimePicker.js';
import { network } from './network.js';
import { createBrowserNotifications } from './notifications.js';
import { pdf } from './pdf.js';
import { tokenStorage } from './tokenStorage.js';

/** Stand-ins for the device services that a browser lacks. */
export const browserServices = {
  csvFiles,
  DateTimePicker,
  network,
  notifications: createBrowserNotifications(),
  pdf,
  tokenStorage,
};
