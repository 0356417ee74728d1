import { HttpError } from '../utils/errors.js';

/** A request is secure when it arrived over TLS, or from a trusted proxy with `X-Forwarded-Proto: https`. */
export function requireHttps(request, response, next) {
  if (!request.secure) {
    throw new HttpError(400, 'https_required', 'the request did not use HTTPS');
  }
  next();
}
