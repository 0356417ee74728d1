import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import { AppError } from '../utils/AppError';
import { prepareSharedFile } from './sharedFiles';

function shareFile(file, dialogTitle) {
  return Sharing.shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text', dialogTitle });
}

export const csvFiles = {
  /** Streams `url` to a file, without passing it through JavaScript, and opens the share sheet with that file. */
  async downloadAndShare({ url, headers, fileName }) {
    const file = prepareSharedFile(fileName);
    await File.downloadFileAsync(url, file, { headers, idempotent: true }).catch((error) => {
      throw new AppError('download_failed', error.message);
    });
    await shareFile(file, fileName);
  },

  async shareText({ text, fileName }) {
    const file = prepareSharedFile(fileName);
    file.write(text);
    await shareFile(file, fileName);
  },
};
