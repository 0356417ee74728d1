import { TIMEOUT_MS } from '../../api/createHttpClient';
import { getFilePath, getThumbnailPath } from '../../storage/uploadStorage';
import { uploadProgressed } from '../../store/uploadsSlice';
import { AppError } from '../../utils/AppError';
import { resolveSignedUrl } from './mediaSources';

// Progress counts the bytes that enter the socket's buffer. At 200 kbit/s, each of those takes this long to leave it.
const SOCKET_BUFFER_BYTES = 512 * 1024;
const SLOWEST_MS_PER_BYTE = 0.04;

/** Uploads one file. Rejects with the code "timeout" when it makes no progress and gets no response for `timeoutMs`. */
async function putFile({ apiUrl, mediaFiles, timers }, { url, timeoutMs, signal, onProgress, ...file }) {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let timer = timers.setTimeout(abortTransfer, signal.aborted ? 0 : timeoutMs);

  function handleProgress(fraction) {
    timers.clearTimeout(timer);
    timer = timers.setTimeout(abortTransfer, timeoutMs);
    onProgress?.(fraction);
  }

  signal.addEventListener('abort', abortTransfer);
  try {
    await mediaFiles.uploadFile({
      ...file,
      url: resolveSignedUrl(apiUrl, url),
      signal: controller.signal,
      onProgress: handleProgress,
    });
  } catch (error) {
    throw controller.signal.aborted ? new AppError('timeout', `upload made no progress for ${timeoutMs} ms`) : error;
  } finally {
    timers.clearTimeout(timer);
    signal.removeEventListener('abort', abortTransfer);
  }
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
