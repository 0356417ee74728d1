import { HttpError } from './errors.js';

/** Yields the chunks of the request's body. Throws unless it has from `minBytes` to `maxBytes` bytes. */
export async function* streamRequestBody(request, { minBytes, maxBytes }) {
  function assertWithinLimit(byteCount) {
    if (byteCount > maxBytes) {
      throw new HttpError(413, 'payload_too_large', `request body exceeds the limit of ${maxBytes} bytes`);
    }
  }

  assertWithinLimit(Number(request.get('Content-Length') ?? 0));
  let receivedBytes = 0;
  try {
    // Destroying the request would close the socket before the error response is sent.
    for await (const chunk of request.iterator({ destroyOnReturn: false })) {
      receivedBytes += chunk.length;
      assertWithinLimit(receivedBytes);
      yield chunk;
    }
  } catch (error) {
    throw error.code === 'ECONNRESET' ? new HttpError(400, 'bad_request', 'client closed the connection') : error;
  }
  if (receivedBytes < minBytes) {
    throw new HttpError(422, 'upload_incomplete', `request body has ${receivedBytes} bytes, expected ${minBytes}`);
  }
}
