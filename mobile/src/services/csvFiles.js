import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import { AppError } from '../utils/AppError';
import { prepareSharedFile } from './sharedFiles';

export const csvFiles = {
  /** Streams `url` to a file, without passing it through JavaScript, and opens the share sheet with that file. */
  async downloadAndShare({ url, headers, fileName }) {
    const file = prepareSharedFile(fileName);
    await File.downloadFileAsync(url, file, { headers, idempotent: true }).catch((error) => {
      throw new AppError('download_failed', error.message);
    });
    const options = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text', dialogTitle: fileName };
    await Sharing.shareAsync(file.uri, options);
  },
};
