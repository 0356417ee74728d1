import { File } from 'expo-file-system';
import { Platform } from 'react-native';

export const filePicker = {
  /**
   * Resolves to `{ name, content }`, or null when cancelled. `content` is an ArrayBuffer, or null for a file
   * over `maxBytes`. Every type is offered, because file providers disagree on the MIME type of a CSV file.
   */
  async pickFile({ maxBytes }) {
    const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    if (canceled) {
      return null;
    }
    const content = file.size > maxBytes ? null : await file.arrayBuffer();
    // iOS returns a copy, which would stay on the phone after sign-out. Android returns the user's own document.
    if (Platform.OS === 'ios') {
      file.delete();
    }
    // Android names a document by an id, which ends in its file name only for some providers.
    const [name = null] = /[^:/]+\.\w+$/.exec(file.name) ?? [];
    return { name, content };
  },
};
