// The app shows `fieldErrors.file`, so that message is in the user's words.

import { IMPORT_LIMIT_MESSAGES, IMPORT_LIMITS } from '@hoistbook/domain';

import { HttpError, ValidationError } from '../utils/errors.js';

export function createFileError(userMessage) {
  return new ValidationError({ file: userMessage });
}

/** `limitName` is a key of IMPORT_LIMITS. */
export function createLimitError(limitName) {
  return new HttpError(413, 'payload_too_large', `file exceeds the ${limitName} limit of ${IMPORT_LIMITS[limitName]}`, {
    fieldErrors: { file: IMPORT_LIMIT_MESSAGES[limitName] },
  });
}
