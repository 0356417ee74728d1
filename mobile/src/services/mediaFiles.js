// A `filePath` is relative to the document directory, because that directory's URI changes when an iOS app updates.

import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import { convertToAppError } from '../api/createHttpClient';
import { getSharingDirectory, prepareSharedFile } from './sharedFiles';

const getFile = (filePath) => new File(Paths.document, filePath);

/** `delete()` throws for a missing file or directory. */
function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) {
    fileOrDirectory.delete();
  }
}

/** The iOS picker keeps the original of each video that it compresses. A photo here can be a capture not yet queued. */
function deletePickedVideos() {
  const pickerDirectory = new Directory(Paths.cache, 'ImagePicker');
  const files = pickerDirectory.exists ? pickerDirectory.list() : [];
  files.filter((file) => file.type?.startsWith('video/')).forEach(deleteIfExists);
}

function parseErrorBody(body) {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

function throwAsAppError(error) {
  throw convertToAppError(error);
}

export const mediaFiles = {
  getSizeBytes: async (uri) => new File(uri).size,

  getUri: async (filePath) => getFile(filePath).uri,

  /** Moves the file at `uri` out of the cache, which the OS may purge. */
  async moveToDocumentDirectory(uri, filePath) {
    const destination = getFile(filePath);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(uri).move(destination);
  },

  deleteCacheFile: async (uri) => deleteIfExists(new File(uri)),

  deleteDirectory: async (directoryPath) => deleteIfExists(new Directory(Paths.document, directoryPath)),

  /** Streams the file with PUT, and calls `onProgress(fraction)`. Rejects with an AppError, like an API request. */
  async uploadFile({ filePath, url, contentType, onProgress, signal }) {
    const options = {
      httpMethod: 'PUT',
      headers: { 'Content-Type': contentType },
      // iOS suspends a foreground session when the phone locks.
      sessionType: 'background',
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    };
    const { status, body } = await getFile(filePath).upload(url, options).catch(throwAsAppError);
    // `upload` resolves for every status.
    if (status < 200 || status >= 300) {
      throwAsAppError({ message: `upload returned ${status}`, response: { status, data: parseErrorBody(body) } });
    }
  },

  /** Opens the share sheet for a copy named `fileName`. `uri` is a file URI or a signed URL. */
  async shareFile({ uri, fileName, contentType }) {
    const copy = prepareSharedFile(fileName);
    if (uri.startsWith('file:')) {
      await new File(uri).copy(copy, { overwrite: true });
    } else {
      await File.downloadFileAsync(uri, copy, { idempotent: true }).catch(throwAsAppError);
    }
    await Sharing.shareAsync(copy.uri, { mimeType: contentType, dialogTitle: fileName });
  },

  /** Also deletes any PDF that is left in expo-print's directory, and the originals of picked videos. */
  async deleteSharedCopies() {
    deleteIfExists(getSharingDirectory());
    deleteIfExists(new Directory(Paths.cache, 'Print'));
    deletePickedVideos();
  },
};
