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

export class NotMemberError extends HttpError {
  constructor(userId, companyId = 'any company') {
    super(403, 'forbidden', `user ${userId} is not a member of ${companyId}`, { reason: 'not_member' });
  }
}

export class NotFoundError extends HttpError {
  constructor(recordType, id, details) {
    super(404, 'not_found', `${recordType} ${id} not found`, details);
  }
}

export class ConflictError extends HttpError {
  constructor(code, message, details) {
    super(409, code, message, details);
  }
}

/** Some fields of an edit lost a conflict. Its other fields are committed, and the response has record `responseId`. */
export class FieldConflictError extends ConflictError {
  constructor({ responseId, refusedFields, winnerId, isPartlyApplied = false }) {
    super('conflict', `the stored values of ${refusedFields.join(', ')} are newer`, { refusedFields, winnerId });
    this.responseId = responseId;
    this.isPartlyApplied = isPartlyApplied;
  }
}

export class ValidationError extends HttpError {
  constructor(fieldErrors) {
    super(422, 'validation', `invalid fields: ${Object.keys(fieldErrors).join(', ')}`, { fieldErrors });
  }
}
