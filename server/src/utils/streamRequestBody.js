import { finished, PassThrough } from 'node:stream';

import { HttpError } from './errors.js';

/** Returns a copy of the body. Destroying the request itself would close the socket before the error response is sent. */
function openBodyStream(request, signal) {
  signal.throwIfAborted();
  const body = request.pipe(new PassThrough());
  signal.addEventListener('abort', () => body.destroy(signal.reason));
  finished(
    request,
    (error) => error && body.destroy(new HttpError(400, 'bad_request', 'client closed the connection')),
  );
  // A client may send its whole body before it reads the error response.
  return body.on('close', () => request.resume());
}

/**
 * Yields the chunks of the request's body. Throws unless it has from `minBytes` to `maxBytes` bytes, and throws the
 * reason of `signal` when that aborts.
 */
export async function* streamRequestBody(request, { minBytes, maxBytes, signal }) {
  function assertWithinLimit(byteCount) {
    if (byteCount > maxBytes) {
      throw new HttpError(413, 'payload_too_large', `request body exceeds the limit of ${maxBytes} bytes`);
    }
  }

  assertWithinLimit(Number(request.get('Content-Length') ?? 0));
  let receivedBytes = 0;
  for await (const chunk of openBodyStream(request, signal)) {
    receivedBytes += chunk.length;
    assertWithinLimit(receivedBytes);
    yield chunk;
  }
  if (receivedBytes < minBytes) {
    throw new HttpError(422, 'upload_incomplete', `request body has ${receivedBytes} bytes, expected ${minBytes}`);
  }
}
