import { AppState } from 'react-native';

import { TIMEOUT_MS } from '../../api/createHttpClient';
import { runWithIdleTimeout } from '../../api/runWithIdleTimeout';
import { getFilePath, getThumbnailPath } from '../../storage/uploadStorage';
import { uploadProgressed } from '../../store/uploadsSlice';
import { AppError } from '../../utils/AppError';
import { resolveSignedUrl } from './mediaSources';

// Progress counts the bytes that enter the socket's buffer. At 200 kbit/s, each of those takes this long to leave it.
const SOCKET_BUFFER_BYTES = 512 * 1024;
const SLOWEST_MS_PER_BYTE = 0.04;

// The OS continues the upload of a suspended app, whose overdue timers can fire before it receives the progress.
const isInBackground = () => AppState.currentState === 'background';

/** Uploads one file. Rejects with the code "timeout" when it makes no progress and gets no response for `timeoutMs`. */
function putFile({ apiUrl, mediaFiles, timers }, { url, timeoutMs, signal, onProgress, ...file }) {
  const createTimeoutError = () => new AppError('timeout', `upload made no progress for ${timeoutMs} ms`);
  const timeoutOptions = { timers, timeoutMs, signal, isPaused: isInBackground, createTimeoutError };
  return runWithIdleTimeout(timeoutOptions, async (transfer) => {
    const appStateSubscription = AppState.addEventListener('change', transfer.reportProgress);
    try {
      await mediaFiles.uploadFile({
        ...file,
        url: resolveSignedUrl(apiUrl, url),
        signal: transfer.signal,
        onProgress(fraction) {
          transfer.reportProgress();
          onProgress?.(fraction);
        },
      });
    } finally {
      appStateSubscription.remove();
    }
  });
}

export function putFiles(upload, { uploadUrl, thumbnailUploadUrl }, signal) {
  return async (dispatch, getState, { services }) => {
    if (upload.hasThumbnail) {
      const thumbnail = { filePath: getThumbnailPath(upload), url: thumbnailUploadUrl, contentType: 'image/jpeg' };
      await putFile(services, { ...thumbnail, timeoutMs: TIMEOUT_MS, signal });
    }
    await putFile(services, {
      filePath: getFilePath(upload),
      url: uploadUrl,
      contentType: upload.contentType,
      timeoutMs: TIMEOUT_MS + Math.min(upload.sizeBytes, SOCKET_BUFFER_BYTES) * SLOWEST_MS_PER_BYTE,
      signal,
      onProgress: (fraction) => dispatch(uploadProgressed({ id: upload.id, percent: Math.floor(fraction * 100) })),
    });
  };
}
