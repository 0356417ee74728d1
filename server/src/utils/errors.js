/** An error that the client caused or can act on. `details` are added to the response body. */
export class HttpError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export class UnauthorizedError extends HttpError {
  constructor(message) {
    super(401, 'unauthorized', message);
  }
}

export class PlanLimitError extends HttpError {
  constructor(limit, message) {
    super(402, 'limit', message, { limit });
  }
}

export class ForbiddenError extends HttpError {
  constructor(message) {
    super(403, 'forbidden', message);
  }
}

export class NotFoundError extends HttpError {
  constructor(recordType, id) {
    super(404, 'not_found', `${recordType} ${id} not found`);
  }
}

export class ConflictError extends HttpError {
  constructor(code, message, details) {
    super(409, code, message, details);
  }
}

export class ValidationError extends HttpError {
  constructor(fieldErrors) {
    super(422, 'validation', `invalid fields: ${Object.keys(fieldErrors).join(', ')}`, { fieldErrors });
  }
}
