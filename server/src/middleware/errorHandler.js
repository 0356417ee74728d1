import { ConflictError, HttpError } from '../utils/errors.js';

const UNIQUE_VIOLATION = '23505';

function convertToHttpError(error) {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.type === 'entity.too.large') {
    return new HttpError(413, 'payload_too_large', `request body exceeds the limit of ${error.limit} bytes`);
  }
  // Express and its body parsers set a 4xx status on errors that a malformed request caused.
  if (error.status >= 400 && error.status < 500) {
    return new HttpError(error.status, 'bad_request', `malformed request: ${error.type ?? error.name}`);
  }
  if (error.code === UNIQUE_VIOLATION && error.constraint.endsWith('_pkey')) {
    return new ConflictError('duplicate_id', `id already exists in ${error.table}`);
  }
  return new HttpError(500, 'internal', 'internal server error');
}

export function handleUnknownRoute(request) {
  throw new HttpError(404, 'route_not_found', `route ${request.method} ${request.path} not found`);
}

export function handleError(error, request, response, next) {
  const { status, code, message, details } = convertToHttpError(error);
  if (status >= 500) {
    // Only the route pattern and the stack are logged: URLs and pg's error details can hold tokens and customer data.
    const logFields = { method: request.method, route: request.route?.path, code: error.code, stack: error.stack };
    const { logger, diskMonitor } = request.app.locals.services;
    logger.error(logFields, 'request failed');
    diskMonitor.recordError(error);
  }
  if (response.headersSent) {
    next(error);
    return;
  }
  if (details.retryAfterSeconds) {
    response.set('Retry-After', String(details.retryAfterSeconds));
  }
  response.status(status).json({ code, message, ...details });
}
